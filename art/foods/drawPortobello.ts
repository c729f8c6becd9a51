import { createRandom } from './toolkit/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, FINE_SEAR, SLICE, SMOOTH_SKIN } from './toolkit/materials';
import { fillPath, raiseArea, strokePath } from './toolkit/paint';
import { movePoint, repeatSvg, traceEllipse, traceLeaf } from './toolkit/paths';
import { CHOPPED_HERBS, traceFlecks } from './toolkit/textures';

export function drawPortobello(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(10);
  const cap = traceEllipse([0, 0], 178, 164);
  const gillArea = traceEllipse([0, 0], 146, 132);
  const gills = repeatSvg(84, (index) => {
    const angle = (index * 360) / 84 + getRandom(-1, 1);
    return traceLeaf(movePoint([0, 0], angle, index % 2 ? 74 : 30), angle, 130, 4);
  });
  const transform = 'translate(206 256)';
  const rimColor = pickColor('#e2cfb2', '#bd8c54');
  return [
    {
      outline: traceEllipse([424, 164], 156, 144),
      color: pickColor('#b48a62', '#94592c'),
      markup:
        fillPath(traceEllipse([424, 160], 70), pickColor('#7c5436', '#66381a'), { blur: 28 }) +
        fillPath(traceFlecks(900, 8), pickColor('#6f4a30', '#542c14'), { opacity: 0.4, blur: 1 }),
      material: { ...SMOOTH_SKIN, bevel: 120, warp: 5, bumpHeight: 1.1, gloss: 0.5 },
      sear: BAR_SEAR,
    },
    {
      outline: gillArea,
      color: pickColor('#38241c', '#2c180e'),
      markup: fillPath(gills, pickColor('#8a6650', '#7c4e2a')) + CHOPPED_HERBS,
      relief: raiseArea(gills, 1, 0.16),
      material: { ...SLICE, thickness: 0, gloss: 0.35 },
      transform,
    },
    {
      outline: `${cap}M-138 0A138 124 0 1 0 138 0A138 124 0 1 0-138 0Z`,
      color: rimColor,
      markup: strokePath(cap, pickColor('#a07852', '#7c4820'), 20, { blur: 5 }),
      material: { ...SMOOTH_SKIN, bevel: 20, thickness: 10, warp: 6, bumpHeight: 1.4, gloss: 0.45 },
      sear: FINE_SEAR,
      transform,
    },
    {
      outline: traceEllipse([0, -14], 38, 33),
      color: pickColor('#f0e2ca', '#dcb47a'),
      material: { ...SLICE, thickness: 26, warp: 5, gloss: 0.3 },
      transform,
    },
  ];
}
