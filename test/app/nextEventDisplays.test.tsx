import { fireEvent, screen, within } from '@testing-library/react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { UpcomingEvents } from '../../src/grill/home/UpcomingEvents';
import { launchFoldableApp } from '../posture/launchFoldableApp';
import { buildFoldReading } from '../posture/readings';
import { renderScreen } from '../support/renderScreen';

function setWindowSize(width, height) {
  jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width, height });
}

describe('a 2:00 side that starts after a 6:00 side', () => {
  let app;
  beforeEach(async () => {
    setWindowSize(320, 640);
    app = await launchFoldableApp();
    await app.startFood('ribeye', { thickness: 'thick', label: 'Long' });
    await app.startFood('ribeye', { thickness: 'thin', doneness: 'rare', label: 'Short' });
  });

  it('is first in the next-action bar', () => {
    renderScreen(app, 'home');
    expect(screen.getByTestId('next-action')).toHaveTextContent(/^Flip Ribeye · Short.*2:00$/);
  });

  it('is first in the sidebar', () => {
    setWindowSize(1180, 820);
    renderScreen(app, 'home');
    fireEvent(screen.UNSAFE_getByType(UpcomingEvents).children[0], 'layout', {
      nativeEvent: { layout: { width: 360, height: 500 } },
    });
    expect(screen.getByTestId('upcoming-events')).toHaveTextContent(/Short2:00.*Long6:00$/);
  });

  it('is first on the lid', async () => {
    await app.holdReading(buildFoldReading(90));
    renderScreen(app, 'home');
    const nextAction = within(screen.getByTestId('lid')).getByTestId('next-action');
    expect(nextAction).toHaveTextContent('Flip Ribeye · Short');
  });

  it('is first in the Distance View', () => {
    renderScreen(app, 'distance');
    expect(screen.getByTestId('headline')).toHaveTextContent('2:00');
  });
});
