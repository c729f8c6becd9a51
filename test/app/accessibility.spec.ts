import { expect } from '@playwright/test';
import axe from 'axe-core';
import { ALL_SCREEN_STATES } from '../screenshots/allScreenStates';
import { openScreenState } from '../screenshots/screenSetups';
import { test } from '../support/PreviewPage';

for (const [stateName, state] of ALL_SCREEN_STATES) {
  test(`${stateName} has no serious axe-core violation`, async ({ app }) => {
    await openScreenState(app, { ...state, hasMotion: false }, 'phone');
    await app.page.evaluate(axe.source);

    const { violations } = await app.page.evaluate(() =>
      globalThis.axe.run({ resultTypes: ['violations'] }),
    );

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(seriousViolations).toEqual([]);
  });
}
