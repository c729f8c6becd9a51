import { createRoot } from 'react-dom/client';
import { createPreview, type Preview } from './preview/createPreview';
import { PreviewApp } from './preview/PreviewApp';
import { createPreviewNavigation } from './preview/PreviewNavigation';

declare global {
  /** The services and their fakes, for browser tests and the console. */
  var preview: Preview;
}

globalThis.preview = await createPreview();
const navigation = createPreviewNavigation();
addEventListener('keydown', ({ key }) => key === 'Escape' && navigation.pressBack(), {
  capture: true,
});

// The app's error boundary logs the errors that it catches.
createRoot(document.getElementById('root')!, { onCaughtError() {} }).render(
  <PreviewApp preview={preview} navigation={navigation} />,
);
