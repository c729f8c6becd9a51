import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../support/pressControl';
import { renderScreen } from '../support/renderScreen';
import { launchTestApp } from '../support/TestApp';

async function openPacks(params = {}) {
  const app = await launchTestApp();
  const navigator = renderScreen(app, 'packs', params);
  await act(app.flushTasks);
  return { app, navigator };
}

describe('PacksScreen', () => {
  it('shows the status of every pack', async () => {
    await openPacks();

    for (const name of [
      'Seafood pack, Owned',
      'Butcher’s pack, Locked',
      'Vegetarian pack, Locked',
    ]) {
      expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
    }
  });

  it('selects the first pack that is not owned', async () => {
    await openPacks();

    expect(screen.getByRole('radio', { name: /^Butcher’s pack/ })).toBeChecked();
  });

  it('has no Buy button for an owned pack', async () => {
    await openPacks();

    fireEvent.press(screen.getByRole('radio', { name: /^Seafood pack/ }));

    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  });

  it('buys the selected pack', async () => {
    const { app } = await openPacks();
    fireEvent.press(screen.getByRole('radio', { name: /^Vegetarian pack/ }));

    await pressButton(app, 'Buy for $2.99');

    expect(screen.getByRole('radio', { name: 'Vegetarian pack, Owned' })).toBeChecked();
  });

  it('stays open after a purchase without packId', async () => {
    const { app, navigator } = await openPacks();

    await pressButton(app, 'Buy for $2.99');

    expect(navigator.closeScreen).not.toHaveBeenCalled();
  });

  it('shows a pending purchase as waiting for approval', async () => {
    const { app } = await openPacks();
    app.packStore.setBehavior('pending');

    await pressButton(app, /^Buy/);

    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();
  });

  it('closes once the pack of packId is owned', async () => {
    const { app, navigator } = await openPacks({ packId: 'pack_vegetarian' });

    await pressButton(app, /^Buy/);

    expect(navigator.closeScreen).toHaveBeenCalledTimes(1);
  });

  it('stays open when the purchase of packId is cancelled', async () => {
    const { app, navigator } = await openPacks({ packId: 'pack_vegetarian' });
    app.packStore.setBehavior('cancelled');

    await pressButton(app, /^Buy/);

    expect(navigator.closeScreen).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
  });
});
