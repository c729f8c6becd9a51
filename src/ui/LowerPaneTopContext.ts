import { createContext } from 'react';

/** The y coordinate of the pane below the hinge of a half-folded screen, or 0 without a hinge. */
export const LowerPaneTopContext = createContext(0);
