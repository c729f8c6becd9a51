import type { PreviewPage } from '../support/PreviewPage';

export const SUPPER = {
  name: 'Sunday supper',
  steps: [{ foodId: 'steak' }, { foodId: 'salmon' }, { foodId: 'zucchini' }],
};

/** Its steps go on at 18:40, 18:43, 18:47, 18:48 and 18:55. */
export const COOKOUT = {
  name: 'Saturday cookout',
  mode: 'together',
  eatAt: '2027-06-05T19:00',
  steps: [
    { foodId: 'sausages', quantity: 6 },
    { foodId: 'chicken_breast', restMinutes: 2 },
    { foodId: 'steak', quantity: 3 },
    { foodId: 'corn', quantity: 4 },
    { foodId: 'shrimp' },
  ],
};

/** Saves plans through the service and opens the Plans tab. */
export async function seedPlans(app: PreviewPage, ...plans) {
  await app.page.evaluate((descriptions) => {
    const { catalog, plans } = preview.services;
    for (const { steps, eatAt, ...fields } of descriptions) {
      const result = plans.editor.savePlan({
        ...plans.editor.createDraft(),
        ...fields,
        eatAtWallMs: eatAt ? new Date(eatAt).getTime() : null,
        steps: steps.map((step) => ({
          id: crypto.randomUUID(),
          thickness: 'medium',
          doneness: catalog.getFood(step.foodId).defaultDoneness,
          quantity: 1,
          label: '',
          restMinutes: catalog.getFood(step.foodId).restSeconds / 60,
          ...step,
        })),
      });
      if (result.type !== 'saved') throw new Error(`savePlan returned ${JSON.stringify(result)}`);
    }
  }, plans);
  await app.selectTab('Plans');
}

export async function editPlan(app: PreviewPage, plan) {
  await seedPlans(app, plan);
  await app.tapButton(new RegExp(`^${plan.name}`));
}

export async function runPlan(app: PreviewPage, plan) {
  await seedPlans(app, plan);
  await app.tapButton(`Run ${plan.name}`);
}

export async function openNewPlan(app: PreviewPage) {
  await app.selectTab('Plans');
  await app.tapButton('New plan');
}

export async function addStep(app: PreviewPage, foodName: string) {
  await app.tapButton('Add step');
  await app.selectFood(foodName);
  await app.tapButton('Add to plan');
}

export async function setEatAtTime(app: PreviewPage, time: string) {
  const [hour, minute] = time.split(':');
  await app.tapButton(/^Set a time to eat/);
  await app.screen.getByLabel('Hour').selectOption(hour);
  await app.screen.getByLabel('Minute').selectOption(minute);
  await app.tapButton('Set time');
}

/** Advances the clock by `seconds`, then taps `buttonName`. */
export async function tapButtonAfterSeconds(app: PreviewPage, seconds: number, buttonName: string) {
  await app.skipSeconds(seconds);
  await app.tapButton(buttonName);
}
