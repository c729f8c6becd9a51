import type { ScreenStates } from '../ScreenState';

function buildPickerState(prepare?) {
  return {
    async prepare(app) {
      await app.tapButton('Add food');
      await prepare?.(app);
    },
  };
}

async function openFoodEditor(app) {
  await app.fillField('Search foods', 'venison');
  await app.tapButton('Create this food');
}

export const pickerStates: ScreenStates = {
  'picker-list': buildPickerState(),
  'picker-steak': buildPickerState((app) => app.tapButton(/^Steak,/)),
  'picker-label-too-long': buildPickerState(async (app) => {
    await app.selectFood('Chicken breast');
    await app.tapButton('Label and time');
    await app.tapButton('Increase time');
    await app.fillField('Label', 'For my great-grandmother');
  }),
  'picker-locked': buildPickerState((app) => app.fillField('Search foods', 'steak')),
  'picker-no-results': buildPickerState((app) => app.fillField('Search foods', 'venison')),
  'picker-alarm': buildPickerState(async (app) => {
    await app.startFoods(['steak']);
    await app.skipSeconds(240);
  }),
  'food-editor-new': buildPickerState(openFoodEditor),
  'food-editor-invalid': buildPickerState(async (app) => {
    await openFoodEditor(app);
    await app.fillField('Time per side', '0:05');
    await app.tapButton('Save');
  }),
  'food-editor-discard': buildPickerState(async (app) => {
    await openFoodEditor(app);
    await app.tapOption('Pineapple picture');
    await app.pressBack();
  }),
};
