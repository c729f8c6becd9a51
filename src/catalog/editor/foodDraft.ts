import { formatCountdown, SECOND_MS } from '../../core/duration';
import { type CustomFood, MAX_SIDE_SECONDS, MIN_SIDE_SECONDS } from '../CustomFood';
import type { SafetyClass } from '../Food';
import { normalizeText, validateLength } from '../FoodSelection';

const MAX_NAME_LENGTH = 30;

/** The editor's fields as typed. The safety class has no default, because no guess is safe. */
export interface FoodDraft extends Omit<CustomFood, 'secondsPerSide' | 'safetyClass'> {
  sideTime: string;
  safetyClass: SafetyClass | null;
}

type FoodDraftErrors = Partial<Record<'name' | 'sideTime' | 'safetyClass', string>>;

const formatSideTime = (seconds: number) => formatCountdown(seconds * SECOND_MS);

export function createFoodDraft(id: string, name: string): FoodDraft {
  return {
    id,
    name: name.charAt(0).toUpperCase() + name.slice(1),
    category: 'other',
    safetyClass: null,
    sideTime: '4:00',
    flipsRequired: 1,
    restMinutes: 0,
    artId: 'steak',
    isDeleted: false,
  };
}

export function convertToDraft({ secondsPerSide, ...fields }: CustomFood): FoodDraft {
  return { ...fields, sideTime: formatSideTime(secondsPerSide) };
}

/**
 * Reads "4:30", "4", "4,5", "4 min 30 s" or "90s". Returns null for anything else, including
 * "4.30", which could mean 4:30 or 4:18.
 */
function parseSeconds(text: string): number | null {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s*(\D)\s*/g, '$1')
    .trim()
    .replace(',', '.');
  const match =
    /^(\d*):([0-5]\d)$/.exec(compactText) ??
    /^(\d+(?:\.\d)?)$/.exec(compactText) ??
    /^(?:(\d+(?:\.\d)?)(?:m|mins?|minutes?))?(?:(\d+)(?:s|secs?|seconds?)?)?$/.exec(compactText);
  return match && Math.round(Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0));
}

/** Returns the food, or null with a message for each invalid field. */
export function parseFoodDraft({ sideTime, safetyClass, ...fields }: FoodDraft): {
  food: CustomFood | null;
  errors: FoodDraftErrors;
} {
  const name = normalizeText(fields.name);
  const secondsPerSide = parseSeconds(sideTime) ?? 0;
  const isTimeValid = secondsPerSide >= MIN_SIDE_SECONDS && secondsPerSide <= MAX_SIDE_SECONDS;
  const errors = {
    name: name === '' ? 'Give the food a name' : validateLength(name, MAX_NAME_LENGTH),
    sideTime: isTimeValid
      ? undefined
      : `Enter minutes and seconds, from ${formatSideTime(MIN_SIDE_SECONDS)} to ${formatSideTime(MAX_SIDE_SECONDS)}`,
    safetyClass: safetyClass === null ? 'Choose what kind of food this is' : undefined,
  };
  const isValid = errors.name === undefined && isTimeValid && safetyClass !== null;
  return { food: isValid ? { ...fields, name, secondsPerSide, safetyClass } : null, errors };
}
