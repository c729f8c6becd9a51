import type { Alarms } from '../alarms/Alarms';
import type { Catalog } from '../catalog/Catalog';
import type { Core } from '../core/Core';
import { createRequiredContext } from '../core/createRequiredContext';
import type { Grill } from '../grill/Grill';

export type Game = ReturnType<typeof createGame>;

export function createGame(_dependencies: {
  core: Core;
  catalog: Catalog;
  grill: Grill;
  alarms: Alarms;
  generateRandom: () => number;
}) {
  return {};
}

export const [GameContext, useGame] = createRequiredContext<Game>('GameContext');
