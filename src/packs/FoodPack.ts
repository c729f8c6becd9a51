export const FREE_PACK_ID = 'core';

export interface FoodPack {
  /** Also the product id in both stores. */
  id: string;
  name: string;
  description: string;
  /** The id of the food whose illustration represents the pack. */
  artId: string;
}

export const PAID_PACKS: [FoodPack, ...FoodPack[]] = [
  {
    id: 'pack_seafood',
    name: 'Seafood pack',
    description: 'Fish and shellfish, where one minute too long makes all the difference.',
    artId: 'lobster_tail',
  },
  {
    id: 'pack_butcher',
    name: 'Butcher’s pack',
    description: 'The cuts that are too good to guess, timed to the doneness you like.',
    artId: 't_bone',
  },
  {
    id: 'pack_vegetarian',
    name: 'Vegetarian pack',
    description: 'Meat-free mains, sides and a dessert, each with its own time and tip.',
    artId: 'halloumi',
  },
];

export function isPackUnlocked(packId: string, ownedPacks: { id: string }[]): boolean {
  return packId === FREE_PACK_ID || ownedPacks.some(({ id }) => id === packId);
}
