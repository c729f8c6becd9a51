export const FREE_PACK_ID = 'core';

export interface FoodPack {
  /** Also the product id in both stores. */
  id: string;
  name: string;
}

export const PAID_PACKS: FoodPack[] = [
  { id: 'pack_seafood', name: 'Seafood pack' },
  { id: 'pack_butcher', name: 'Butcher’s pack' },
  { id: 'pack_vegetarian', name: 'Vegetarian pack' },
];

export function isPackUnlocked(packId: string, ownedPacks: { id: string }[]): boolean {
  return packId === FREE_PACK_ID || ownedPacks.some(({ id }) => id === packId);
}
