import * as v from 'valibot';
import { buildIntegerSchema } from '../core/schemas';
import { donenessSchema, type Food, thicknessSchema } from './Food';

export const MAX_QUANTITY = 99;
const MAX_LABEL_LENGTH = 20;

/** A food with the user's options. Grill items, plan steps and recent foods all extend it. */
export const foodSelectionSchema = v.object({
  foodId: v.string(),
  thickness: thicknessSchema,
  doneness: donenessSchema,
  quantity: buildIntegerSchema(1, MAX_QUANTITY),
  label: v.string(),
});

export type FoodSelection = v.InferOutput<typeof foodSelectionSchema>;

export function getDefaultSelection(food: Pick<Food, 'id' | 'defaultDoneness'>): FoodSelection {
  return {
    foodId: food.id,
    thickness: 'medium',
    doneness: food.defaultDoneness,
    quantity: 1,
    label: '',
  };
}

/** Drops the other fields of a record that extends FoodSelection. */
export function pickSelection({
  foodId,
  thickness,
  doneness,
  quantity,
  label,
}: FoodSelection): FoodSelection {
  return { foodId, thickness, doneness, quantity, label };
}

/** Composes accents, trims, and collapses runs of whitespace. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Returns the message for a `text` of more than `maxLength` code points after normalization. */
export function validateLength(text: string, maxLength: number): string | undefined {
  const isTooLong = [...normalizeText(text)].length > maxLength;
  return isTooLong ? `Use ${maxLength} characters or fewer` : undefined;
}

export function validateLabel(label: string): string | undefined {
  return validateLength(label, MAX_LABEL_LENGTH);
}
