import { fireEvent, screen } from '@testing-library/react-native';

/** Jest has no layout engine, and the grate renders its slots only after a layout event. */
export function layOutGrate() {
  fireEvent(screen.getByTestId('grate').children[0], 'layout', {
    nativeEvent: { layout: { width: 360, height: 500 } },
  });
}
