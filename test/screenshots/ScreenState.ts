import type { PreviewPage } from '../support/PreviewPage';

/** One state of one screen, reached from a fresh install. */
export interface ScreenState {
  /** Query parameters of the preview. */
  query?: Record<string, string>;
  /** Turns Reduce Motion off. */
  hasMotion?: boolean;
  prepare?: (app: PreviewPage) => Promise<unknown>;
}

export type ScreenStates = Record<string, ScreenState>;
