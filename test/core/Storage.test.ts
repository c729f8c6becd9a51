import { launchTestApp } from '../support/TestApp';

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

const getToastMessage = () => app.getToast()?.message;
const readItemIds = () =>
  app.database
    .executeStatement({ sql: 'SELECT id FROM grill_items ORDER BY rowid' })
    .map(({ id }) => id);

describe('a failed write', () => {
  let itemId;
  beforeEach(async () => {
    app.database.faults.shouldFailWrites = true;
    itemId = await app.startFood('steak');
  });

  it('shows a message', () => {
    expect(getToastMessage()).toBe('Couldn’t save. Your timers are still running.');
  });

  it('shows its message instead of the Undo offer', () => {
    app.services.grill.items.flipItem(itemId);
    expect(getToastMessage()).toMatch('Couldn’t save');
  });

  it('leaves the timer running', async () => {
    await app.advanceSeconds(240);
    expect(app.getItem(itemId).state).toBe('flip_due');
  });

  it('leaves the alarms scheduled', () => {
    expect(app.listScheduledAlarms()).toContainEqual(['Flip Steak', 240]);
  });

  it('is retried with the next write', async () => {
    app.database.faults.shouldFailWrites = false;
    const secondItemId = await app.startFood('corn');
    expect(readItemIds()).toEqual([itemId, secondItemId]);
  });

  it('is retried when the app enters the background', async () => {
    app.database.faults.shouldFailWrites = false;
    await app.setAppState('background');
    expect(readItemIds()).toEqual([itemId]);
  });
});

describe.each(["state = 'unknown'", "foodId = 'unknown'"])('a row with %s', (assignment) => {
  let itemIds;
  beforeEach(async () => {
    itemIds = [await app.startFood('steak'), await app.startFood('corn')];
    app.database.executeStatement({
      sql: `UPDATE grill_items SET ${assignment} WHERE id = ?`,
      params: [itemIds[0]],
    });
    await app.restartProcess();
  });

  it('is reported', () => {
    expect(getToastMessage()).toMatch('couldn’t be read');
  });

  it('does not prevent the valid rows from loading', () => {
    expect(app.services.grill.items.get()).toMatchObject([{ foodId: 'corn' }]);
  });

  it('stays in the database', async () => {
    await app.advanceSeconds(600);
    expect(readItemIds()).toEqual(itemIds);
  });
});

describe('a database that cannot be opened', () => {
  let storedItemId;
  beforeEach(async () => {
    storedItemId = await app.startFood('steak');
    app.database.faults.shouldFailOpen = true;
    await app.restartProcess();
  });

  it('keeps the scheduled alarms', () => {
    expect(app.listScheduledAlarms()).toContainEqual(['Flip Steak', 240]);
  });

  it('still allows timers', async () => {
    await app.startFood('corn');
    expect(app.listScheduledAlarms()).toContainEqual(['Flip Corn', 180]);
  });

  it('keeps its data for the next launch', async () => {
    await app.startFood('corn');
    app.database.faults.shouldFailOpen = false;
    await app.restartProcess();
    expect(app.getItem(storedItemId)).toMatchObject({ foodId: 'steak' });
  });
});

it('stores SQL in a label as text', async () => {
  const label = "'); DROP TABLE x;--";
  const itemId = await app.startFood('steak', { label });
  await app.restartProcess();
  expect(app.getItem(itemId).label).toBe(label);
});
