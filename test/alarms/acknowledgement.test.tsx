import { act } from '@testing-library/react-native';
import { pressButton } from '../support/pressControl';
import { renderScreen } from '../support/renderScreen';
import { launchTestApp } from '../support/TestApp';

let app;
let itemId;
beforeEach(async () => {
  app = await launchTestApp();
  itemId = await app.startFood('steak');
});

async function countOutputsDuring(seconds) {
  const { playAlarmSound, vibrateAlarm } = app.audio;
  playAlarmSound.mockClear();
  vibrateAlarm.mockClear();
  await act(() => app.advanceSeconds(seconds));
  return {
    soundCount: playAlarmSound.mock.calls.length,
    vibrationCount: vibrateAlarm.mock.calls.length,
  };
}

it.each([
  ['Flipped', 'home'],
  ['Silence', 'home'],
  ['Flip', 'item'],
  ['Flipped', 'distance'],
  ['Silence', 'distance'],
])('"%s" on the %s screen stops the sound and the vibration', async (buttonName, routeName) => {
  await app.advanceSeconds(240);
  renderScreen(app, routeName, { itemId });

  await pressButton(app, buttonName);

  expect(app.audio.stopAlarmOutput).toHaveBeenCalledTimes(1);
  expect(await countOutputsDuring(9)).toEqual({ soundCount: 0, vibrationCount: 0 });
});

it('the sound and the vibration continue while another item is due', async () => {
  await app.startFood('ribeye');
  await app.advanceSeconds(240);
  renderScreen(app, 'item', { itemId });

  await pressButton(app, 'Flip');

  expect(await countOutputsDuring(9)).toEqual({ soundCount: 3, vibrationCount: 3 });
});
