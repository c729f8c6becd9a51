import { createRandom } from '../../scripts/createRandom';
import { createTube } from './toolkit/createTube';
import { drawCob } from './toolkit/drawCob';
import { drawHusk } from './toolkit/drawHusk';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';
import { BAR_SEAR, LEAF } from './toolkit/materials';
import { repeatSvg } from './toolkit/paths';

export function drawCornInHusk(pickColor: PickColor): FoodLayer[] {
  const getRandom = createRandom(5);
  const transform = 'translate(295 228) rotate(-30) scale(1 1.2)';
  const silk = repeatSvg(34, () => {
    const spread = getRandom(-1, 1);
    const spine = `210,${spread * 12} 256,${spread * 18} 288,${spread * 34 + 8} ${getRandom(296, 336)},${spread * 56 + 30}`;
    return createTube(spine, [3, 1.1]).outline;
  });
  const leaves = [
    drawHusk(
      createTube('-226,-8 -130,-52 50,-76 170,-58 246,-12', [26, 46, 28, 22, 5]),
      pickColor('#78ad40', '#a9ac50'),
      transform,
    ),
    drawHusk(
      createTube('-226,8 -120,44 50,64 170,50 250,6', [28, 54, 40, 27, 5]),
      pickColor('#5f9a34', '#909c42'),
      transform,
    ),
    drawHusk(
      createTube('-228,0 -130,6 0,38 110,78 190,112', [28, 60, 46, 24, 2]),
      pickColor('#a0c95e', '#d2c872'),
      transform,
    ),
  ];
  return [
    { outline: silk, color: pickColor('#e2c070', '#8f5424'), material: LEAF, transform },
    drawHusk(createTube('-220,0 -292,0', [25, 20]), pickColor('#c3d684', '#c9b470'), transform),
    drawCob(pickColor, `${transform} scale(.94)`),
    ...leaves.map((leaf) => ({
      ...leaf,
      sear: { ...BAR_SEAR, angles: [5], spacing: 84, intensity: 0.85 },
    })),
  ];
}
