import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../support/renderScreen';
import { launchTestApp } from '../support/TestApp';

const BANNER_TEXT = 'Alarms only sound while the app is open';

describe.each(['android', 'ios'])('with the production adapter of %s', (os) => {
  let app;
  beforeEach(async () => {
    app = await launchTestApp({ os });
    renderScreen(app, 'home');
  });

  async function startSteak() {
    fireEvent.press(screen.getByRole('button', { name: 'Start Steak' }));
    await act(app.flushTasks);
  }

  it('check 3: sounds and vibrates when the side ends', async () => {
    await startSteak();
    await act(() => app.advanceSeconds(240));
    expect(app.audio.playAlarmSound).toHaveBeenCalledTimes(1);
    expect(app.audio.vibrateAlarm).toHaveBeenCalledTimes(1);
  });

  it('check 4: delivers "Flip Steak" on time in the background', async () => {
    await startSteak();
    await act(() => app.setAppState('background'));
    await act(() => app.advanceSeconds(240));
    expect(app.listPresentedAlarms()).toEqual([['Flip Steak', 240]]);
  });

  it('check 5: shows the banner when the first item starts and the permission is denied', async () => {
    app.alarmSystem.permissions.allowsNotifications = false;
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    await startSteak();
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });
});
