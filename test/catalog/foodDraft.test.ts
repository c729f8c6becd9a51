import { createFoodDraft, parseFoodDraft } from '../../src/catalog/editor/foodDraft';

const parseDraft = (fields) =>
  parseFoodDraft({ ...createFoodDraft('id', 'Venison'), safetyClass: 'whole_cut', ...fields });

it.each([
  ['4:30', 270],
  [' 4 : 30 ', 270],
  ['４：３０', 270],
  ['4', 240],
  ['4,5', 270],
  ['4 Min 30 s', 270],
  ['90s', 90],
  ['0:10', 10],
  ['60:00', 3600],
])('parses the side time "%s" as %i s', (sideTime, expected) => {
  expect(parseDraft({ sideTime }).food.secondsPerSide).toBe(expected);
});

it.each(['', '0:09', '60:01', '-1', 'abc', '4:75', '4.30', '4 30'])(
  'names the range for the side time "%s"',
  (sideTime) => {
    expect(parseDraft({ sideTime })).toMatchObject({
      food: null,
      errors: { sideTime: 'Enter minutes and seconds, from 0:10 to 60:00' },
    });
  },
);

it('normalizes the whitespace in the name', () => {
  expect(parseDraft({ name: '  Wild   boar ' }).food.name).toBe('Wild boar');
});

it.each([
  ['   ', 'Give the food a name'],
  ['x'.repeat(31), 'Use 30 characters or fewer'],
])('rejects the name "%s"', (name, expected) => {
  expect(parseDraft({ name })).toMatchObject({ food: null, errors: { name: expected } });
});

it('requires a safety class', () => {
  expect(parseDraft({ safetyClass: null }).errors.safetyClass).toBe(
    'Choose what kind of food this is',
  );
});
