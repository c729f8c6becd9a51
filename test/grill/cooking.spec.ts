import { expect } from '@playwright/test';
import { TWELVE_FOOD_IDS } from '../support/foodIds';
import { test } from '../support/PreviewPage';

test('cooks steak, chicken and corn to the end, with a reload in the middle', async ({ app }) => {
  let elapsedSeconds = 0;
  async function confirmEventAt(seconds, title, buttonName) {
    await app.skipSeconds(seconds - elapsedSeconds);
    elapsedSeconds = seconds;
    await expect(app.nextAction).toContainText(title);
    await app.tapButton(buttonName);
  }
  await app.openApp();
  for (const name of ['Steak', 'Chicken breast', 'Corn']) await app.addFood(name);

  await confirmEventAt(180, 'Flip Corn', 'Flipped');
  await confirmEventAt(240, 'Flip Steak', 'Flipped');
  await app.page.reload();
  await expect(app.cards).toHaveText([/Steak\s*4:00/, /Chicken breast\s*3:30/, /Corn\s*2:00/]);
  await confirmEventAt(360, 'Flip Corn', 'Flipped');
  await confirmEventAt(450, 'Flip Chicken breast', 'Flipped');
  await confirmEventAt(480, 'Take off Steak', 'Took it off');
  await confirmEventAt(540, 'Flip Corn', 'Flipped');
  await confirmEventAt(720, 'Take off Corn', 'Took it off');
  await confirmEventAt(900, "Check it's 74 °C inside", 'Took it off');

  await expect(app.getText('Tap + to put food on the grill')).toBeVisible();
});

test('shows all 12 cards at once on a small phone', async ({ app }) => {
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.openApp();
  await app.startFoods(TWELVE_FOOD_IDS);
  await expect(app.cards).toHaveCount(12);
  for (const card of await app.cards.all()) await expect(card).toBeInViewport({ ratio: 1 });
});

test('Back on another tab returns to Home', async ({ app }) => {
  await app.openApp();
  await app.selectTab('Settings');
  await app.pressBack();
  await expect(app.getButton('Add food')).toBeVisible();
});

test.describe('at 200% font scale and 320 dp', () => {
  test.beforeEach(async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 640 });
    await app.openApp({ fontScale: '2' });
    await app.startFoods(TWELVE_FOOD_IDS);
    await expect(app.cards).toHaveCount(12);
  });

  test('clips no name or countdown', async ({ app }) => {
    const clippedTexts = await app.cards
      .or(app.nextAction)
      .locator('[dir]')
      .evaluateAll((elements) =>
        elements
          .filter(
            (element) =>
              element.scrollWidth > element.clientWidth + 1 ||
              element.scrollHeight > element.clientHeight + 1,
          )
          .map((element) => element.textContent),
      );
    expect(clippedTexts).toEqual([]);
  });

  test('keeps Flip reachable', async ({ app }) => {
    await app.getCard('Chicken breast').click();
    await expect(app.getButton('Flip')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('with a steak cooking', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.tapButton('Start Steak');
  });

  async function dragElement(page, locator, deltaX, deltaY, holdMs = 0) {
    const { x, y, width, height } = await locator.boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.waitForTimeout(holdMs);
    await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 8 });
    await page.mouse.up();
  }

  test('a long press and a drag move the card to another slot', async ({ app }) => {
    const { y, height } = await app.cards.boundingBox();
    // The only card is 1.5 slots high.
    const slotHeight = height / 1.5;
    await dragElement(app.page, app.cards, 0, slotHeight * 0.8, 1000);
    await expect(app.cards).toHaveCount(1);
    await expect.poll(async () => (await app.cards.boundingBox()).y).toBeCloseTo(y + slotHeight, 0);
  });

  test('dropping a card on another swaps their slots', async ({ app }) => {
    await app.startFoods(['corn', 'shrimp', 'burger']);
    const steakBox = await app.getCard('Steak').boundingBox();
    const cornBox = await app.getCard('Corn').boundingBox();
    await dragElement(
      app.page,
      app.getCard('Corn'),
      steakBox.x - cornBox.x,
      steakBox.y - cornBox.y,
      1000,
    );
    await expect.poll(() => app.getCard('Steak').boundingBox()).toEqual(cornBox);
    expect(await app.getCard('Corn').boundingBox()).toEqual(steakBox);
  });

  test('dragging the sheet down closes it', async ({ app }) => {
    await app.cards.click();
    await dragElement(app.page, app.screen.getByRole('heading'), 0, 240);
    await expect(app.getButton('Add food')).toBeVisible();
  });

  test('Pause stops the countdown', async ({ app }) => {
    await app.cards.click();
    await app.tapButton('Pause');
    await app.skipSeconds(100);
    await expect(app.screen.getByRole('timer')).toHaveText('4:00');
  });

  test('+1 min extends the side', async ({ app }) => {
    await app.cards.click();
    await app.tapButton('+1 min');
    await expect(app.screen.getByRole('timer')).toHaveText('5:00');
  });

  test('Remove takes effect after a confirmation', async ({ app }) => {
    await app.cards.click();
    await app.tapButton('Remove');
    await app.screen.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
    await expect(app.getText('Tap + to put food on the grill')).toBeVisible();
  });

  test('a label from the sheet appears on the card', async ({ app }) => {
    await app.cards.click();
    await app.tapButton('Edit label and quantity');
    await app.fillField('Label', '  Zoë ');
    await app.tapButton('Save');
    await app.pressBack();
    await expect(app.cards).toContainText('Steak · Zoë');
  });

  test('an alarm can be confirmed over the picker', async ({ app }) => {
    await app.tapButton('Add food');
    await app.skipSeconds(240);
    await app.tapButton('Flipped');
    await expect(app.getText('Flipped Steak')).toBeVisible();
  });

  test('Undo makes a flip due again', async ({ app }) => {
    await app.skipSeconds(245);
    await app.tapButton('Flipped');
    await app.tapButton('Undo');
    await expect(app.cards).toHaveText(/FLIP\s*\+0:05/);
  });

  test('"Underdone" after the rest lengthens the time in the picker', async ({ app }) => {
    await app.cards.click();
    await app.tapButton('Took it off');
    await expect(app.screen.getByTestId('resting-item')).toContainText('5:00');
    await app.skipSeconds(300);
    await app.tapButton('Underdone: Steak');
    await app.tapButton('Add food');
    await expect(app.getText('4:24 per side · +10% for your grill')).toBeVisible();
  });

  test('a rendering error shows a recovery screen on which alarms continue', async ({ app }) => {
    await app.causeRenderingError();
    await expect(app.getText('Something went wrong')).toBeVisible();
    await app.skipSeconds(240);
    await expect(app.getButton('Silence')).toBeVisible();
  });
});

test.describe('with a ready item, a double tap', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.startFoods(['steak']);
    await app.skipSeconds(240);
    await app.tapButton('Flipped');
    await app.skipSeconds(240);
  });

  test('on +1 min in the Item Sheet adds two minutes', async ({ app }) => {
    await app.cards.click();
    await app.getButton('+1 min').dblclick();
    await expect(app.screen.getByRole('timer')).toHaveText('2:00');
  });

  test('on Took it off starts no other food', async ({ app }) => {
    await app.getButton('Took it off').dblclick();
    await expect(app.getText('Tap + to put food on the grill')).toBeVisible();
  });

  test('on Silence does not extend the item', async ({ app }) => {
    await app.getButton('Silence').dblclick();
    await expect(app.getButton('Silence')).toBeHidden();
    await expect(app.cards).toHaveText([/Steak\s*READY/]);
  });

  test('on +1 min on Home starts no other food', async ({ app }) => {
    await app.getButton('+1 min for Steak').dblclick();
    await expect(app.cards).toHaveText([/Steak\s*1:00/]);
  });
});
