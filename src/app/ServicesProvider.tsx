import type { ReactNode } from 'react';
import { AlarmsContext } from '../alarms/Alarms';
import { CatalogContext } from '../catalog/Catalog';
import { CoreContext } from '../core/Core';
import { useStore } from '../core/Store';
import { GameContext } from '../game/Game';
import { EventQueueContext } from '../grill/events/EventQueue';
import { GrillContext } from '../grill/Grill';
import { PacksContext } from '../packs/Packs';
import { PlansContext } from '../plans/Plans';
import { PostureContext } from '../posture/PostureStore';
import { SettingsContext } from '../settings/Settings';
import { PlatformViewsContext } from '../ui/PlatformViews';
import { FontScaleContext } from '../ui/typography';
import type { Services } from './createServices';

/** Each feature has its own context, so that it needs no import from the layers after it. */
export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const fontScale = useStore(services.fontScale);
  return (
    <CoreContext value={services.core}>
      <FontScaleContext value={fontScale}>
        <PlatformViewsContext value={services.views}>
          <SettingsContext value={services.settings}>
            <PacksContext value={services.packs}>
              <CatalogContext value={services.catalog}>
                <AlarmsContext value={services.alarms}>
                  <GrillContext value={services.grill}>
                    <EventQueueContext value={services.eventQueue}>
                      <PostureContext value={services.posture}>
                        <PlansContext value={services.plans}>
                          <GameContext value={services.game}>{children}</GameContext>
                        </PlansContext>
                      </PostureContext>
                    </EventQueueContext>
                  </GrillContext>
                </AlarmsContext>
              </CatalogContext>
            </PacksContext>
          </SettingsContext>
        </PlatformViewsContext>
      </FontScaleContext>
    </CoreContext>
  );
}
