/**
 * The logo is a kettle grill whose lid is the ring and crown of a stopwatch. Its paths are centred
 * on the origin and fit in a circle of `LOGO_DIAMETER`.
 */
export const LOGO_DIAMETER = 900;

export const LOGO_STROKE_WIDTH = 54;

export const LOGO_PATHS = {
  ring: 'M-279 24A283 283 0 1 1 279 24',
  elapsedArc: 'M-279 24A283 283 0 0 1 200-222',
  crown: 'M-56-394H56M0-394V-320M214-236L246-268',
  legs: 'M-112 250L-172 382M112 250L172 382',
  bowl: 'M-270 84H270Q292 84 283 105A310 310 0 0 1-283 105Q-292 84-270 84Z',
  flame:
    'M0-232C8-166 62-146 92-104C100-116 104-128 104-142C170-66 150 54 0 54C-140 54-158-48-96-128C-94-104-86-88-72-78C-82-140-56-196 0-232Z',
  flameCore: 'M2-86C10-52 58-36 58 6C58 36 32 54 0 54S-58 36-58 6C-58-30-16-46 2-86Z',
};
