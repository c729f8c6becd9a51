import { screen } from '@testing-library/react-native';
import { launchPlanApp } from '../plans/planFixtures';
import { pressButton } from '../support/pressControl';
import { renderScreen } from '../support/renderScreen';

let app;

async function openConfirmation() {
  renderScreen(app, 'settings');
  await pressButton(app, /^Delete all plans/);
}

beforeEach(async () => {
  app = await launchPlanApp();
});

describe('Delete all plans', () => {
  it('is disabled without a plan', () => {
    renderScreen(app, 'settings');

    expect(screen.getByRole('button', { name: /^Delete all plans/ })).toBeDisabled();
  });

  it('deletes the plans after confirmation', async () => {
    await app.savePlan(['steak']);
    await app.savePlan(['corn']);
    await openConfirmation();

    await pressButton(app, 'Delete all');

    expect(app.listPlans()).toEqual([]);
    expect(screen.getByText('All plans deleted')).toBeOnTheScreen();
  });

  it('keeps the plans when cancelled', async () => {
    await app.savePlan(['steak']);
    await openConfirmation();

    await pressButton(app, 'Cancel');

    expect(app.listPlans()).toHaveLength(1);
  });

  it('warns about a run in progress', async () => {
    await app.runPlan(['steak']);

    await openConfirmation();

    expect(screen.getByText(/The plan you’re cooking will stop/)).toBeOnTheScreen();
  });

  it('reports a failed write instead of a deletion', async () => {
    await app.savePlan(['steak']);
    await openConfirmation();
    app.database.faults.shouldFailWrites = true;

    await pressButton(app, 'Delete all');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});
