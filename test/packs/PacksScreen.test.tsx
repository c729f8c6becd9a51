import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../support/renderScreen';
import { launchTestApp } from '../support/TestApp';

async function openPacks(params = {}) {
  const app = await launchTestApp();
  const navigator = renderScreen(app, 'packs', params);
  await act(app.flushTasks);

  async function tapButton(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await act(app.flushTasks);
  }

  return { app, navigator, tapButton };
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

  it('buys the selected pack and stays open', async () => {
    const { navigator, tapButton } = await openPacks();
    fireEvent.press(screen.getByRole('radio', { name: /^Vegetarian pack/ }));

    await tapButton('Buy for $2.99');

    expect(screen.getByRole('radio', { name: 'Vegetarian pack, Owned' })).toBeChecked();
    expect(navigator.closeScreen).not.toHaveBeenCalled();
  });

  it('shows a pending purchase as waiting for approval', async () => {
    const { app, tapButton } = await openPacks();
    app.packStore.setBehavior('pending');

    await tapButton(/^Buy/);

    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();
  });

  it('closes once the pack of packId is owned', async () => {
    const { navigator, tapButton } = await openPacks({ packId: 'pack_vegetarian' });

    await tapButton(/^Buy/);

    expect(navigator.closeScreen).toHaveBeenCalledTimes(1);
  });

  it('stays open when the purchase of packId is cancelled', async () => {
    const { app, navigator, tapButton } = await openPacks({ packId: 'pack_vegetarian' });
    app.packStore.setBehavior('cancelled');

    await tapButton(/^Buy/);

    expect(navigator.closeScreen).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
  });
});
