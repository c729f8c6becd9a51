import { createRandom } from '../../scripts/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, BONE, FINE_SEAR, LEAF, SLICE, SMOOTH_SKIN } from './toolkit/materials';
import { carveGroove, fillPath, raiseArea, strokePath } from './toolkit/paint';
import { movePoint, repeatSvg, traceEllipse, traceLeaf, traceRay } from './toolkit/paths';
import { CHOPPED_HERBS, traceFlecks } from './toolkit/textures';

const DOME =
  'M-168 20C-172-70-90-126 0-126C90-126 172-70 168 20C166 56 100 46 0 46C-100 46-166 56-168 20Z';

export function drawPortobello(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(10);
  const cap = traceEllipse([0, 0], 178, 164);
  const gillArea = traceEllipse([0, 0], 146, 132);
  const gills = repeatSvg(84, (index) => {
    const angle = (index * 360) / 84 + getRandom(-1, 1);
    return traceLeaf(movePoint([0, 0], angle, index % 2 ? 74 : 30), angle, 130, 4);
  });
  const transform = 'translate(186 276) scale(.98 .88)';
  const rimColor = pickColor('#e2cfb2', '#d0a064');
  const tiltedTransform = 'translate(452 168) rotate(-14)';
  const stemColor = pickColor('#f0e2ca', '#ecc890');
  return [
    {
      outline: traceEllipse([0, 34], 150, 46),
      color: pickColor('#5c4030', '#54321c'),
      relief: carveGroove(
        repeatSvg(36, (index) => traceRay(index * 5, 170)),
        2,
        0.3,
      ),
      material: LEAF,
      transform: tiltedTransform,
    },
    {
      outline: 'M-36 20H36C34 80 44 120 50 160Q0 190-48 160C-42 120-34 80-36 20Z',
      color: stemColor,
      material: { ...BONE, bevel: 38, grainAngle: 76, grainStretch: 6, bumpSize: 7 },
      transform: tiltedTransform,
    },
    {
      outline: DOME,
      color: pickColor('#b48a62', '#b0723c'),
      markup:
        fillPath(traceEllipse([0, -80], 90, 50), pickColor('#7c5436', '#66381a'), { blur: 28 }) +
        fillPath(traceFlecks(900, 8), pickColor('#6f4a30', '#542c14'), { opacity: 0.4, blur: 1 }),
      material: { ...SMOOTH_SKIN, bevel: 80, warp: 5, bumpHeight: 1.1, gloss: 0.5 },
      sear: BAR_SEAR,
      transform: tiltedTransform,
    },
    {
      outline: gillArea,
      color: pickColor('#38241c', '#2c180e'),
      markup: fillPath(gills, pickColor('#8a6650', '#94623a')) + CHOPPED_HERBS,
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
      color: stemColor,
      material: { ...SLICE, thickness: 26, warp: 5, gloss: 0.3 },
      transform,
    },
  ];
}
