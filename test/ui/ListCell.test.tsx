import { render, screen } from '@testing-library/react-native';
import { ListCell } from '../../src/ui/ListCell';

let handleLayout;
let sendLayoutEvent;
beforeEach(() => {
  handleLayout = jest.fn();
  render(<ListCell testID="cell" onLayout={handleLayout} />);
  sendLayoutEvent = screen.getByTestId('cell').props.onLayout;
});

it('passes a late layout event to the handler of the row that reuses the cell', () => {
  const handleNewLayout = jest.fn();
  screen.rerender(<ListCell onLayout={handleNewLayout} />);
  sendLayoutEvent({});
  expect(handleNewLayout).toHaveBeenCalledTimes(1);
});

it('drops a layout event after it has unmounted', () => {
  screen.unmount();
  sendLayoutEvent({});
  expect(handleLayout).not.toHaveBeenCalled();
});
