/** Surface properties of a layer. Lengths are in drawing units and angles in degrees. */
export interface Material {
  /** Radius of the rounded edge. Half the width of the outline gives a cylinder. */
  bevel: number;
  /** Height of the side wall that is visible below the outline. */
  thickness: number;
  /** Amplitude of the noise that displaces the outline and the markup. */
  warp: number;
  bumpHeight: number;
  bumpSize: number;
  /** Length-to-width ratio of the bumps along `grainAngle`. */
  grainStretch: number;
  grainAngle: number;
  /** Intensity of specular highlights, from 0 to 1. */
  gloss: number;
  /** Intensity of the crust on edges and bumps when cooked, from 0 to 1. */
  browning: number;
}

/** Marks left by the grate. */
export interface Sear {
  /** One set of parallel bars per angle. */
  angles: number[];
  spacing: number;
  width: number;
  intensity: number;
}

/** One solid piece of a food, drawn as flat SVG on a canvas of roughly 600 × 450 units. */
export interface FoodLayer {
  /** SVG path data that clips `markup` and `relief`. Subpaths of opposite winding cut holes. */
  outline: string;
  color: string;
  material: Material;
  /** SVG elements painted over `color`. */
  markup?: string;
  /** SVG height map: white raises the surface and black lowers it. */
  relief?: string;
  /** SVG transform of `outline`, `markup` and `relief`. */
  transform?: string;
  sear?: Sear;
}

/** Selects a colour by state. The renderer derives burnt colours from the cooked ones. */
export type PickColor = (rawColor: string, cookedColor: string) => string;

/** Returns the layers of a food, bottom first. */
export type DrawFood = (pickColor: PickColor) => FoodLayer[];
