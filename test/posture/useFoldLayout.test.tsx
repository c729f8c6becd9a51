import { renderHook } from '@testing-library/react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PostureContext } from '../../src/posture/PostureStore';
import { useFoldLayout } from '../../src/posture/useFoldLayout';
import { launchFoldableApp } from './launchFoldableApp';
import { buildFoldReading, FLAT_READING } from './readings';

async function getFoldLayout(reading) {
  const app = await launchFoldableApp(reading);
  const wrapper = ({ children }) => (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width: 600, height: 800 }}>
      <SafeAreaInsetsContext value={{ top: 30, right: 0, bottom: 0, left: 0 }}>
        <PostureContext value={app.services.posture}>{children}</PostureContext>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
  return renderHook(useFoldLayout, { wrapper }).result.current;
}

const buildReading = (y, height) =>
  buildFoldReading(90, { bounds: { x: 0, y, width: 600, height } });

test('the panes split at the reported bounds, below the top inset', async () => {
  expect(await getFoldLayout(buildReading(380, 40))).toEqual({
    upperHeight: 350,
    hingeHeight: 40,
    lowerPaneTop: 420,
    isWide: true,
  });
});

test('a fold without height gets a gap centred on it', async () => {
  expect(await getFoldLayout(buildReading(400, 0))).toEqual({
    upperHeight: 358,
    hingeHeight: 24,
    lowerPaneTop: 412,
    isWide: true,
  });
});

test('a window that ends just past the hinge has one pane', async () => {
  expect(await getFoldLayout(buildReading(720, 0))).toBeNull();
});

test('a flat device has one pane', async () => {
  expect(await getFoldLayout(FLAT_READING)).toBeNull();
});
