import { createTube } from './toolkit/createTube';
import { drawCob } from './toolkit/drawCob';
import { drawHusk } from './toolkit/drawHusk';
import type { FoodLayer, PickColor } from './toolkit/FoodLayer';

export function drawCorn(pickColor: PickColor): FoodLayer[] {
  const transform = 'translate(340 205) rotate(-30) scale(1 1.08)';
  const darkColor = pickColor('#6ba23a', '#8aa63e');
  const lightColor = pickColor('#a2c65c', '#c4bc62');
  return [
    drawHusk(createTube('-200,0 -300,2', [26, 21]), pickColor('#cfdc8e', '#d6c27c'), transform),
    drawHusk(createTube('-200,-24 -262,-48 -330,-50', [20, 27, 2]), darkColor, transform),
    drawHusk(createTube('-200,24 -256,46 -316,44', [20, 25, 2]), darkColor, transform),
    drawCob(pickColor, transform),
    drawHusk(createTube('-236,-8 -204,-56 -120,-92', [14, 27, 2]), lightColor, transform),
    drawHusk(createTube('-238,4 -200,56 -104,90', [15, 29, 2]), lightColor, transform),
  ];
}
