import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../support/pressControl';
import { renderScreen } from '../support/renderScreen';
import { launchTestApp } from '../support/TestApp';

async function openSettings(options = {}) {
  const app = await launchTestApp(options);
  renderScreen(app, 'settings');

  async function readSettingAfterRestart(settingName) {
    screen.unmount();
    await app.restartProcess();
    return app.services.settings[settingName].get();
  }

  return { app, readSettingAfterRestart };
}

function fireSliderEvent(eventName, percent) {
  fireEvent(screen.getByLabelText('Alarm volume'), eventName, percent);
}

describe('SettingsScreen', () => {
  it.each([
    ['radio', '°F', 'units', 'F'],
    ['radio', 'Charcoal', 'grillType', 'charcoal'],
    ['switch', /^Ambient sound/, 'shouldPlayAmbientSound', false],
    ['switch', /^Keep screen awake/, 'shouldKeepAwake', false],
    ['switch', /^Vibration/, 'shouldVibrate', false],
    ['switch', /^Spoken alerts/, 'shouldSpeakAlerts', true],
    ['switch', /^Ring in silent mode/, 'shouldRingInSilentMode', true],
  ])('persists the %s %s', async (role, name, settingName, expectedValue) => {
    const { app, readSettingAfterRestart } = await openSettings({ os: 'ios' });

    await pressControl(app, role, name);

    expect(await readSettingAfterRestart(settingName)).toBe(expectedValue);
  });

  it('omits "Ring in silent mode" where there is no access to request', async () => {
    await openSettings({ os: 'android' });

    expect(screen.queryByText('Ring in silent mode')).toBeNull();
  });

  it('shows the preheat time of the selected grill type', async () => {
    const { app } = await openSettings();

    await pressControl(app, 'radio', 'Charcoal');

    expect(screen.getByText('30 min preheat')).toBeOnTheScreen();
  });

  it('stops the ambient sound immediately', async () => {
    const { app } = await openSettings();
    await act(() => app.startFood('steak'));
    app.audio.stopAmbientSound.mockClear();

    await pressControl(app, 'switch', 'Ambient sound');

    expect(app.audio.stopAmbientSound).toHaveBeenCalled();
  });

  it('releases the wake lock immediately', async () => {
    const { app } = await openSettings();
    await act(() => app.startFood('steak'));

    await pressControl(app, 'switch', 'Keep screen awake');

    expect(app.device.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it('shows a permission that was revoked in the background', async () => {
    const { app } = await openSettings();
    await act(() => app.startFood('steak'));
    await act(() => app.setAppState('background'));

    app.alarmSystem.permissions.allowsNotifications = false;
    await act(() => app.setAppState('active'));

    expect(screen.getByText('Off. Alarms only sound while the app is open')).toBeOnTheScreen();
  });
});

describe('the alarm volume', () => {
  it('is shown during a slide', async () => {
    await openSettings();

    fireSliderEvent('slidingStart', 100);
    fireSliderEvent('valueChange', 40);

    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  it('is not stored during a slide', async () => {
    const { readSettingAfterRestart } = await openSettings();

    fireSliderEvent('slidingStart', 100);
    fireSliderEvent('valueChange', 40);

    expect(await readSettingAfterRestart('alarmVolume')).toBe(1);
  });

  it('is stored when the slide ends', async () => {
    const { readSettingAfterRestart } = await openSettings();

    fireSliderEvent('slidingStart', 100);
    fireSliderEvent('slidingComplete', 40);

    expect(await readSettingAfterRestart('alarmVolume')).toBe(0.4);
  });

  it('is stored when a screen reader changes it without a slide', async () => {
    const { readSettingAfterRestart } = await openSettings();

    fireSliderEvent('valueChange', 95);

    expect(await readSettingAfterRestart('alarmVolume')).toBe(0.95);
  });

  it('gives an audible test sound at its minimum', async () => {
    const { app } = await openSettings();
    fireSliderEvent('slidingComplete', 0);

    await pressControl(app, 'button', 'Test alarm sound');

    expect(app.audio.playAlarmSound.mock.calls).toEqual([['alarm_flip', 0.25]]);
  });
});
