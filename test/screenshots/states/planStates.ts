import {
  addStep,
  COOKOUT,
  editPlan,
  openNewPlan,
  runPlan,
  seedPlans,
  SUPPER,
  tapButtonAfterSeconds,
} from '../../plans/planPages';
import { TWELVE_FOOD_IDS } from '../../support/foodIds';
import type { ScreenStates } from '../ScreenState';

const PARTY = {
  name: 'Grandma’s eightieth birthday in the yard',
  eatAt: '2027-06-05T18:30',
  steps: [
    { foodId: 'chicken_breast', quantity: 12, label: 'Aunt Philippa’s side', thickness: 'thick' },
    ...[...TWELVE_FOOD_IDS, 'ribeye', 'onion'].map((foodId) => ({ foodId })),
  ],
};

const FISH_NIGHT = { name: 'Fish night', steps: [{ foodId: 'tuna' }, { foodId: 'asparagus' }] };

/** A state that is reached by running `actions` in order. A string taps the button of that name. */
function buildState(...actions) {
  return {
    async prepare(app) {
      for (const action of actions)
        await (typeof action === 'function' ? action(app) : app.tapButton(action));
    },
  };
}

const skipSeconds = (seconds) => (app) => app.skipSeconds(seconds);
const seedThreePlans = (app) => seedPlans(app, PARTY, SUPPER, COOKOUT);
const editCookout = (app) => editPlan(app, COOKOUT);
const editSupper = (app) => editPlan(app, SUPPER);
const runCookout = (app) => runPlan(app, COOKOUT);
const runSupper = (app) => runPlan(app, SUPPER);

async function seedRevokedPlan(app) {
  await app.page.evaluate(() => preview.services.packs.ownedPacks.putRow({ id: 'pack_seafood' }));
  await seedPlans(app, FISH_NIGHT);
  await app.page.evaluate(() => preview.services.packs.ownedPacks.deleteRow('pack_seafood'));
}

const cookStep = (sideSeconds) => async (app) => {
  await tapButtonAfterSeconds(app, sideSeconds, 'Flip');
  await tapButtonAfterSeconds(app, sideSeconds, 'Took it off');
};

/** Follows the cookout until the steak has gone on. */
async function putThreeFoodsOn(app) {
  await runCookout(app);
  await tapButtonAfterSeconds(app, 6000, 'It’s on');
  await tapButtonAfterSeconds(app, 180, 'It’s on');
  await tapButtonAfterSeconds(app, 120, 'Flip');
  await tapButtonAfterSeconds(app, 120, 'It’s on');
}

export const planStates: ScreenStates = {
  'plans-empty': buildState(seedPlans),
  'plans-list': buildState(seedThreePlans),
  'plans-menu': buildState(seedThreePlans, 'More for Saturday cookout'),
  'plans-running': buildState(seedThreePlans, 'Run Saturday cookout', 'Back'),
  'plans-second-run': buildState(
    seedThreePlans,
    'Run Saturday cookout',
    'Back',
    'Run Sunday supper',
  ),
  'plans-locked': buildState(seedRevokedPlan, 'Run Fish night'),
  'plans-reminder': buildState(
    (app) => seedPlans(app, COOKOUT),
    (app) => app.selectTab('Grill'),
    skipSeconds(5100),
  ),
  'plan-editor-new': buildState(openNewPlan),
  'plan-editor-invalid': buildState(openNewPlan, 'Save'),
  'plan-editor-together': buildState(editCookout),
  'plan-editor-12-hour': { ...buildState(editCookout), query: { hours: '12' } },
  'plan-editor-step-added': buildState(editCookout, (app) => addStep(app, 'Asparagus')),
  'plan-editor-sequential': buildState(editSupper),
  'plan-editor-late': buildState((app) => editPlan(app, PARTY)),
  'plan-editor-locked': buildState(seedRevokedPlan, /^Fish night/, 'Save'),
  'plan-editor-time': buildState(editCookout, /Eat at/),
  'plan-editor-step': buildState(editSupper, /^Steak/),
  'plan-run-cooking': buildState(
    runSupper,
    cookStep(240),
    skipSeconds(300),
    'Flip',
    skipSeconds(122),
  ),
  'plan-run-resting': buildState(runSupper, cookStep(240), skipSeconds(75)),
  'plan-run-ready': buildState(runSupper, skipSeconds(240), 'Flip', skipSeconds(252)),
  'plan-run-other-alarm': buildState(
    (app) => app.startFoods(['zucchini']),
    runSupper,
    skipSeconds(245),
  ),
  'plan-run-waiting': buildState(runCookout),
  'plan-run-put-on': buildState(putThreeFoodsOn, skipSeconds(63)),
  'plan-run-together': buildState(putThreeFoodsOn, skipSeconds(60), 'It’s on', skipSeconds(40)),
  'plan-run-abandon': buildState(runSupper, 'More', 'Abandon plan'),
  'plan-run-dinner': buildState(
    runSupper,
    cookStep(240),
    cookStep(300),
    cookStep(240),
    skipSeconds(6),
  ),
  'plan-run-dinner-resting': buildState(
    (app) => runPlan(app, { name: 'Steak night', steps: [{ foodId: 'ribeye', quantity: 2 }] }),
    cookStep(240),
    skipSeconds(20),
  ),
};
