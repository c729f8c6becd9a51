import { createSolidFill } from './fill';
import { createEllipse, createShape, type Shape } from './shape';

/** A vertical streak with a halo. Solid fills avoid the two masks of an alpha gradient on iOS. */
export function createSpark(width: number, length: number): Shape[] {
  return [
    createShape(createEllipse([width, length]), createSolidFill('#FFE9A8')),
    createShape(createEllipse([2.2 * width, length + 2 * width]), createSolidFill('#FF7A1F', 0.45)),
  ];
}
