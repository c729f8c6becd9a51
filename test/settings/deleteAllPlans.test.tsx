import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchPlanApp } from '../plans/planFixtures';
import { renderScreen } from '../support/renderScreen';

let app;

async function tapButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(app.flushTasks);
}

async function openConfirmation() {
  renderScreen(app, 'settings');
  await tapButton(/^Delete all plans/);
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

    await tapButton('Delete all');

    expect(app.listPlans()).toEqual([]);
    expect(screen.getByText('All plans deleted')).toBeOnTheScreen();
  });

  it('keeps the plans when cancelled', async () => {
    await app.savePlan(['steak']);
    await openConfirmation();

    await tapButton('Cancel');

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

    await tapButton('Delete all');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});
