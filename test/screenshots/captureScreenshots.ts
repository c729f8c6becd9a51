import { test } from '../support/PreviewPage';
import { ALL_SCREEN_STATES } from './allScreenStates';
import { openScreenState } from './screenSetups';

for (const [stateName, state] of ALL_SCREEN_STATES) {
  test(stateName, async ({ app }, { project }) => {
    await openScreenState(app, state, project.name);
    await app.page.screenshot({ path: `build/screenshots/${project.name}/${stateName}.png` });
  });
}
