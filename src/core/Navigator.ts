import type { Unsubscribe } from './Emitter';

type NoParams = Record<string, never>;

/** The props of each screen. They hold ids, because every screen is a separate React root. */
export interface RouteParams {
  home: NoParams;
  plans: NoParams;
  settings: NoParams;
  addFood: NoParams;
  /** Creates the food when `foodId` is not in the catalog. */
  foodEditor: { foodId: string; initialName?: string };
  item: { itemId: string };
  distance: { isOpenedByPosture?: boolean };
  /** With `packId`, shows only that pack and closes once it is owned. */
  packs: { packId?: string };
  about: NoParams;
  /** Creates a plan without `planId`. */
  planEditor: { planId?: string };
  /** Adds a step to the plan being edited without `stepId`. */
  planStep: { stepId?: string };
  planRun: NoParams;
  game: NoParams;
}

export type RouteName = keyof RouteParams;

/** Navigation on behalf of one screen. */
export interface Navigator {
  openScreen<Name extends RouteName>(routeName: Name, params: RouteParams[Name]): void;
  closeScreen(): void;
  /** Replaces the default action of Android's back button. The latest handler wins. */
  interceptBack(handler: () => void): Unsubscribe;
}
