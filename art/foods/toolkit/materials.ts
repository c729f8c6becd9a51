import type { Material, Sear } from './FoodLayer';

export const MEAT: Material = {
  bevel: 20,
  thickness: 26,
  warp: 6,
  bumpHeight: 2.6,
  bumpSize: 17,
  grainStretch: 1.8,
  grainAngle: 60,
  gloss: 0.75,
  browning: 0.9,
};

export const MINCE: Material = {
  ...MEAT,
  bevel: 28,
  thickness: 32,
  warp: 9,
  bumpHeight: 3.2,
  grainStretch: 1,
  gloss: 0.6,
};

export const POULTRY: Material = {
  ...MEAT,
  bevel: 60,
  thickness: 0,
  warp: 4,
  bumpHeight: 1.7,
  grainAngle: 20,
};

export const FISH: Material = { ...MEAT, bevel: 15, warp: 3, bumpHeight: 1.5, browning: 0.55 };

export const SMOOTH_SKIN: Material = {
  bevel: 45,
  thickness: 0,
  warp: 1.5,
  bumpHeight: 0.7,
  bumpSize: 16,
  grainStretch: 1,
  grainAngle: 0,
  gloss: 0.85,
  browning: 0.35,
};

export const SLICE: Material = {
  ...SMOOTH_SKIN,
  bevel: 7,
  thickness: 18,
  warp: 2.5,
  bumpHeight: 1.3,
  bumpSize: 12,
  gloss: 0.65,
  browning: 0.4,
};

export const BONE: Material = { ...SMOOTH_SKIN, bevel: 14, warp: 2.5, gloss: 0.25, browning: 0.3 };

export const LEAF: Material = { ...SMOOTH_SKIN, bevel: 5, warp: 1, gloss: 0.3, browning: 0.2 };

export const BAR_SEAR: Sear = { angles: [35], spacing: 72, width: 19, intensity: 1 };
export const CROSS_SEAR: Sear = { angles: [38, 128], spacing: 84, width: 16, intensity: 1 };
export const FINE_SEAR: Sear = { angles: [35], spacing: 54, width: 14, intensity: 0.85 };
