import { test as baseTest, expect, type Page } from '@playwright/test';

/** Longer than the interval in which a second tap counts as a double tap. */
const REACTION_SECONDS = 0.5;

/** Drives the preview as a user would. The app's clock advances only through `skipSeconds`. */
function createPreviewPage(page: Page) {
  const screen = page.locator('.screen[data-focused="true"]');
  const getButton = (name: string | RegExp) => screen.getByRole('button', { name, exact: true });

  const fillField = (name: string, text: string) =>
    screen.getByRole('textbox', { name, exact: true }).fill(text);

  async function skipSeconds(seconds: number) {
    await page.evaluate(async (durationMs) => {
      preview.clock.skipAhead(durationMs);
      await new Promise((resolve) => setTimeout(resolve, 20));
    }, seconds * 1000);
  }

  async function selectFood(name: string) {
    await fillField('Search foods', name);
    await getButton(new RegExp(`^${name},`)).click();
  }

  return {
    page,
    /** The topmost screen. */
    screen,
    cards: screen.getByTestId('grill-item'),
    nextAction: screen.getByTestId('next-action'),
    getButton,
    getCard: (name: string) => screen.getByTestId('grill-item').filter({ hasText: name }),
    getText: (text: string | RegExp) => screen.getByText(text, { exact: true }),
    tapButton: (name: string | RegExp) => getButton(name).click(),
    tapOption: (name: string | RegExp) => screen.getByRole('radio', { name, exact: true }).click(),
    selectTab: (name: string) => screen.getByRole('tab', { name }).click(),
    /** Android's back button. */
    pressBack: () => page.keyboard.press('Escape'),
    skipSeconds,
    skipReactionTime: () => skipSeconds(REACTION_SECONDS),
    selectFood,
    fillField,

    /** Opens the only item's sheet while `catalog.getName` throws. */
    async causeRenderingError() {
      await page.evaluate(() => {
        const { catalog } = preview.services;
        const { getName } = catalog;
        catalog.getName = () => {
          setTimeout(() => (catalog.getName = getName));
          throw new Error('Simulated rendering failure');
        };
      });
      await screen.getByTestId('grill-item').click();
    },

    /** Opens a fresh install at 17:00. `query` holds the preview's query parameters. */
    async openApp(query: Record<string, string> = {}) {
      const defaults = { frame: 'none', speed: '0', now: '2027-06-05T17:00' };
      await page.goto(`/?${new URLSearchParams({ ...defaults, ...query })}`);
      await screen.waitFor();
    },

    async addFood(name: string, buttonName = 'Place and start') {
      await getButton('Add food').click();
      await selectFood(name);
      await getButton(buttonName).click();
    },

    /** Starts foods through the grill service, bypassing the picker. */
    async startFoods(foodIds: string[], options = {}) {
      await page.evaluate(
        ([ids, overrides]) => {
          const { catalog, grill } = preview.services;
          for (const foodId of ids) {
            const doneness = catalog.getFood(foodId).defaultDoneness;
            grill.addFood(
              { foodId, thickness: 'medium', doneness, quantity: 1, label: '', ...overrides },
              true,
            );
          }
        },
        [foodIds, options] as const,
      );
    },
  };
}

export type PreviewPage = ReturnType<typeof createPreviewPage>;

/** Provides `app`, and fails a test whose page throws or logs an error. */
export const test = baseTest.extend<{ app: PreviewPage }>({
  async app({ page }, provideFixture) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error)));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provideFixture(createPreviewPage(page));
    expect(errors).toEqual([]);
  },
});
