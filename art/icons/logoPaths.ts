export const LOGO_DIAMETER = 900;

export const LOGO_STROKE_WIDTH = 62;

/**
 * The logo is a kettle grill whose lid is the ring and crown of a stopwatch. Its paths are centred
 * on the origin and fit in a circle of `LOGO_DIAMETER`. `stopwatch` and `legs` are stroked; the
 * others are filled.
 */
export const LOGO_PATHS = {
  stopwatch: 'M-300 53A305 305 0 1 1 300 53M-58-400H58M0-400V-320M222-222L264-264',
  legs: 'M-124 262L-170 382M124 262L170 382',
  bowl: 'M-286 116H286Q316 116 303 145A336 336 0 0 1-303 145Q-316 116-286 116Z',
  flame:
    'M22-238C6-168 72-150 88-88C104-100 114-118 116-140C158-92 172-44 166-2C160 44 128 76 92 90H-92C-136 72-166 34-166-14C-166-58-142-84-124-122C-116-98-104-82-86-72C-100-146-52-210 22-238Z',
  flameCore: 'M6-92C4-44 74-24 74 34C74 60 60 80 42 90H-42C-62 78-74 58-74 32C-74-22-26-62 6-92Z',
};
