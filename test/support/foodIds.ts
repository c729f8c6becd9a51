/** Enough free foods to fill the grate. */
export const TWELVE_FOOD_IDS = [
  'steak',
  'burger',
  'chicken_breast',
  'sausages',
  'corn',
  'shrimp',
  'salmon',
  'zucchini',
  'pork_chop',
  'chicken_wings',
  'asparagus',
  'pineapple',
];
