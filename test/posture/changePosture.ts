import type { FakePosture } from '../../dev/FakePostureSensor';
import type { PreviewPage } from '../support/PreviewPage';

/** Sets the preview's posture and advances the clock past the debounce interval. */
export async function changePosture(app: PreviewPage, posture: FakePosture) {
  await app.page.evaluate((value) => preview.posture.set(value), posture);
  await app.skipSeconds(1);
}
