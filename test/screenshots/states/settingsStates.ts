import { runPlan, SUPPER } from '../../plans/planPages';
import type { ScreenStates } from '../ScreenState';

function buildSettingsState(prepare?, query = {}) {
  return {
    query,
    async prepare(app) {
      await app.selectTab('Settings');
      await prepare?.(app);
    },
  };
}

/** Returns a state of the screen that the Settings button `buttonName` opens. */
function buildNestedState(buttonName, prepare?, query = {}) {
  return buildSettingsState(async (app) => {
    await app.tapButton(buttonName);
    await prepare?.(app);
  }, query);
}

const scrollToText = (text) => (app) =>
  app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));

const tapBuy = (app) => app.tapButton(/^Buy/);

/** Taps `buttonName` while the store's method `methodName` never responds. */
const tapWithoutResponse = (buttonName, methodName) => async (app) => {
  await app.page.evaluate((name) => {
    preview.packStore[name] = () => new Promise(() => {});
  }, methodName);
  await app.tapButton(buttonName);
};

async function requestNotifications(app) {
  await app.tapButton('Allow notifications');
  await scrollToText('Notifications')(app);
}

export const settingsStates: ScreenStates = {
  settings: buildSettingsState(),
  'settings-end': buildSettingsState(scrollToText('Delete all plans'), { os: 'ios' }),
  'settings-notifications-undetermined': buildSettingsState(scrollToText('Notifications'), {
    notifications: 'denied',
  }),
  'settings-notifications-denied': buildSettingsState(requestNotifications, {
    notifications: 'denied',
  }),
  'settings-notifications-inexact': buildSettingsState(scrollToText('Notifications'), {
    notifications: 'inexact',
  }),
  'settings-delete-plans': {
    async prepare(app) {
      await runPlan(app, SUPPER);
      await app.tapButton('Back');
      await app.selectTab('Settings');
      await app.tapButton(/^Delete all plans/);
    },
  },
  about: buildNestedState(/^About/),
  'about-food-safety': buildNestedState(/^About/, scrollToText('Sausage')),
  'about-license': buildNestedState(/^About/, async (app) => {
    await app.tapButton(/^Barlow fonts/);
    await scrollToText('PREAMBLE')(app);
  }),
  'packs-locked': buildNestedState(/^Food packs/),
  'packs-owned': buildNestedState(/^Food packs/, (app) => app.tapOption(/^Seafood pack/)),
  'packs-purchasing': buildNestedState(/^Food packs/, tapWithoutResponse(/^Buy/, 'purchase')),
  'packs-purchased': buildNestedState(/^Food packs/, tapBuy),
  'packs-pending': buildNestedState(/^Food packs/, tapBuy, { store: 'pending' }),
  'packs-unavailable': buildNestedState(/^Food packs/, tapBuy, { store: 'unreachable' }),
  'packs-loading': buildNestedState(/^Food packs/, tapWithoutResponse('Retry', 'listPacks'), {
    store: 'unreachable',
  }),
  'packs-restoring': buildNestedState(/^Food packs/, tapWithoutResponse('Restore', 'restore')),
  'packs-nothing-to-restore': buildNestedState(/^Food packs/, async (app) => {
    await app.page.evaluate(() => preview.packStore.refundPurchase('pack_seafood'));
    await app.tapButton('Restore');
  }),
  'packs-from-picker': {
    async prepare(app) {
      await app.tapButton('Add food');
      await app.selectFood('Halloumi');
    },
  },
};
