import type { PreviewPage } from '../support/PreviewPage';

export async function openPacksOffline(app: PreviewPage) {
  await app.openApp({ store: 'unreachable' });
  await app.selectTab('Settings');
  await app.tapButton(/^Food packs/);
}
