import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control of the rendered screen, then runs the tasks that the press queued. */
export async function pressControl(app, role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(app.flushTasks);
}

export const pressButton = (app, name) => pressControl(app, 'button', name);
