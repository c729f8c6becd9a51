import { createRandom } from '../../scripts/createRandom';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, MEAT } from './toolkit/materials';
import { carveGroove, fillPath, raiseArea, strokePath } from './toolkit/paint';
import { repeatSvg, traceLeaf } from './toolkit/paths';
import { BLACK_PEPPER, paintMarbling } from './toolkit/textures';

const STRIP =
  'M-270-50C-190-76-110-52-20-62C70-72 170-74 250-52L276-22L262 6L280 40C190 66 110 50 20 60C-70 70-170 56-250 72L-278 36L-262-4Z';
const TRANSFORMS = ['translate(288 146) rotate(165)', 'translate(314 300) rotate(-11)'];

export function drawSkirtSteak(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(12);
  const tracePleats = (count: number) =>
    repeatSvg(
      count,
      (index) =>
        `M${((index + getRandom(0, 0.8)) * 560) / count - 280} ${getRandom(-100, -40)}q${getRandom(-14, 14)} 60 -8 130`,
    );
  const traceChimichurri = (count: number, size: number) =>
    repeatSvg(count, () => {
      const x = getRandom(-130, 130) + getRandom(-70, 70);
      const y = 10 * Math.sin(x / 34) + getRandom(-14, 14) + getRandom(-14, 14);
      return traceLeaf([x, y], getRandom(0, 360), size * getRandom(0.6, 1.2), size * 0.55);
    });
  return TRANSFORMS.map((transform) => {
    const darkHerbs = traceChimichurri(70, 17);
    const lightHerbs = traceChimichurri(60, 13);
    const pleats = tracePleats(30);
    return {
      outline: STRIP,
      color: pickColor('#b42c34', '#a4562a'),
      markup:
        strokePath(pleats, pickColor('#70121c', '#5e2810'), 4, { opacity: 0.5, blur: 1.4 }) +
        strokePath(tracePleats(14), pickColor('#f4cfc2', '#d9a056'), 3, { opacity: 0.5, blur: 1 }) +
        paintMarbling(pickColor('#f4cfc2', '#cf9050'), 85, 0.7) +
        BLACK_PEPPER +
        fillPath(darkHerbs, '#386e20') +
        fillPath(lightHerbs, '#6aa432') +
        fillPath(traceChimichurri(14, 11), '#e43c1c'),
      relief: carveGroove(pleats, 6, 0.18) + raiseArea(darkHerbs + lightHerbs, 1.2, 0.08),
      material: {
        ...MEAT,
        bevel: 10,
        thickness: 16,
        warp: 8,
        grainAngle: 78,
        bumpHeight: 2,
        browning: 0.6,
      },
      sear: { ...BAR_SEAR, angles: [42], spacing: 86 },
      transform,
    };
  });
}
