import { DEVICES } from '../../dev/preview/devices';
import type { PreviewPage } from '../support/PreviewPage';
import type { ScreenState } from './ScreenState';

/** The preview's query parameters for each screen size. */
export const SCREEN_SETUPS = {
  phone: { device: 'phone' },
  small: { device: 'small_phone' },
  large_text: { device: 'narrow_phone', fontScale: '2' },
  landscape: { device: 'landscape' },
  foldable: { device: 'foldable', posture: 'l_shape' },
  flip: { device: 'flip_phone', posture: 'l_shape' },
  tablet: { device: 'tablet' },
};

export async function openScreenState(app: PreviewPage, state: ScreenState, setupName: string) {
  const setup = SCREEN_SETUPS[setupName];
  const { width, height } = DEVICES[setup.device];
  await app.page.setViewportSize({ width, height });
  await app.page.emulateMedia({ reducedMotion: state.hasMotion ? 'no-preference' : 'reduce' });
  await app.openApp({ ...setup, ...state.query });
  await state.prepare?.(app);
  // Lets images decode and fades finish.
  await app.page.waitForTimeout(state.hasMotion ? 2000 : 1000);
}
