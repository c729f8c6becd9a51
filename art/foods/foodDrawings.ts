import { drawAsparagus } from './drawAsparagus';
import { drawBellPepper } from './drawBellPepper';
import { drawBurger } from './drawBurger';
import { drawChickenBreast } from './drawChickenBreast';
import { drawChickenDrumsticks } from './drawChickenDrumsticks';
import { drawChickenKebab } from './drawChickenKebab';
import { drawChickenThigh } from './drawChickenThigh';
import { drawChickenWings } from './drawChickenWings';
import { drawCorn } from './drawCorn';
import { drawCornInHusk } from './drawCornInHusk';
import { drawEggplant } from './drawEggplant';
import { drawFilet } from './drawFilet';
import { drawFlankSteak } from './drawFlankSteak';
import { drawHalloumi } from './drawHalloumi';
import { drawHotDog } from './drawHotDog';
import { drawKingPrawns } from './drawKingPrawns';
import { drawLambChop } from './drawLambChop';
import { drawLobsterTail } from './drawLobsterTail';
import { drawOnion } from './drawOnion';
import { drawPeach } from './drawPeach';
import { drawPineapple } from './drawPineapple';
import { drawPorkChop } from './drawPorkChop';
import { drawPorkTenderloin } from './drawPorkTenderloin';
import { drawPortobello } from './drawPortobello';
import { drawRibeye } from './drawRibeye';
import { drawSalmon } from './drawSalmon';
import { drawSausages } from './drawSausages';
import { drawScallops } from './drawScallops';
import { drawShrimp } from './drawShrimp';
import { drawSkirtSteak } from './drawSkirtSteak';
import { drawSteak } from './drawSteak';
import { drawSwordfish } from './drawSwordfish';
import { drawTBone } from './drawTBone';
import { drawTofu } from './drawTofu';
import { drawTuna } from './drawTuna';
import { drawTurkeyBurger } from './drawTurkeyBurger';
import { drawWholeFish } from './drawWholeFish';
import { drawZucchini } from './drawZucchini';
import type { DrawFood } from './toolkit/FoodLayer';

/** Drawings by catalog food id. */
export const foodDrawings = new Map<string, DrawFood>([
  ['steak', drawSteak],
  ['ribeye', drawRibeye],
  ['burger', drawBurger],
  ['chicken_breast', drawChickenBreast],
  ['chicken_thigh', drawChickenThigh],
  ['chicken_drumsticks', drawChickenDrumsticks],
  ['chicken_wings', drawChickenWings],
  ['chicken_kebab', drawChickenKebab],
  ['turkey_burger', drawTurkeyBurger],
  ['sausages', drawSausages],
  ['hot_dog', drawHotDog],
  ['pork_chop', drawPorkChop],
  ['shrimp', drawShrimp],
  ['salmon', drawSalmon],
  ['corn', drawCorn],
  ['zucchini', drawZucchini],
  ['bell_pepper', drawBellPepper],
  ['asparagus', drawAsparagus],
  ['onion', drawOnion],
  ['pineapple', drawPineapple],
  ['tuna', drawTuna],
  ['swordfish', drawSwordfish],
  ['scallops', drawScallops],
  ['lobster_tail', drawLobsterTail],
  ['whole_fish', drawWholeFish],
  ['king_prawns', drawKingPrawns],
  ['lamb_chop', drawLambChop],
  ['filet', drawFilet],
  ['t_bone', drawTBone],
  ['flank_steak', drawFlankSteak],
  ['skirt_steak', drawSkirtSteak],
  ['pork_tenderloin', drawPorkTenderloin],
  ['halloumi', drawHalloumi],
  ['tofu', drawTofu],
  ['portobello', drawPortobello],
  ['eggplant', drawEggplant],
  ['peach', drawPeach],
  ['corn_in_husk', drawCornInHusk],
]);
