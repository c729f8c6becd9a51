import type { ComponentType } from 'react';
import grillIcon from '../../assets/tabs/grill.png';
import plansIcon from '../../assets/tabs/plans.png';
import settingsIcon from '../../assets/tabs/settings.png';
import { FoodEditorScreen } from '../catalog/editor/FoodEditorScreen';
import type { RouteName, RouteParams } from '../core/Navigator';
import { GameScreen } from '../game/GameScreen';
import { AddFoodScreen } from '../grill/AddFoodScreen';
import { ItemSheet } from '../grill/item/ItemSheet';
import { PlanEditorScreen } from '../plans/editor/PlanEditorScreen';
import { PlanStepScreen } from '../plans/editor/PlanStepScreen';
import { PlansScreen } from '../plans/list/PlansScreen';
import { PlanRunScreen } from '../plans/run/PlanRunScreen';
import { DistanceScreen } from '../posture/distance/DistanceScreen';
import { HomeScreen } from './home/HomeScreen';
import { PacksScreen } from './packs/PacksScreen';
import { AboutScreen } from './settings/AboutScreen';
import { SettingsScreen } from './settings/SettingsScreen';

/** `sheet` is a transparent modal. `landscape` is a modal without a status bar. */
export type Presentation = 'tab' | 'push' | 'modal' | 'sheet' | 'landscape';

interface ScreenDefinition<Params> {
  Component: ComponentType<Params>;
  presentation: Presentation;
  /** True when the screen shows every due event itself, and so needs no alarm banner. */
  showsEvents?: boolean;
}

export const SCREENS: { [Name in RouteName]: ScreenDefinition<RouteParams[Name]> } = {
  home: { Component: HomeScreen, presentation: 'tab', showsEvents: true },
  plans: { Component: PlansScreen, presentation: 'tab' },
  settings: { Component: SettingsScreen, presentation: 'tab' },
  addFood: { Component: AddFoodScreen, presentation: 'modal' },
  foodEditor: { Component: FoodEditorScreen, presentation: 'modal' },
  item: { Component: ItemSheet, presentation: 'sheet' },
  distance: { Component: DistanceScreen, presentation: 'landscape', showsEvents: true },
  packs: { Component: PacksScreen, presentation: 'push' },
  about: { Component: AboutScreen, presentation: 'push' },
  // Forms are modals, because iOS's back swipe would skip their "Discard changes?" dialog.
  planEditor: { Component: PlanEditorScreen, presentation: 'modal' },
  planStep: { Component: PlanStepScreen, presentation: 'modal' },
  planRun: { Component: PlanRunScreen, presentation: 'push', showsEvents: true },
  game: { Component: GameScreen, presentation: 'modal' },
};

export const TABS = [
  { routeName: 'home', title: 'Grill', icon: grillIcon },
  { routeName: 'plans', title: 'Plans', icon: plansIcon },
  { routeName: 'settings', title: 'Settings', icon: settingsIcon },
] as const;
