import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listScreenViolations } from './screen-violations';
import type { TestDevice } from './test-device';

/** Waits for an enabled control with this role and accessible name, checks the screen, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  expect(listScreenViolations()).toEqual([]);
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Waits for the platform's alert, presses the button labelled `buttonLabel`, and returns the alert. */
export async function answerDialog(device: TestDevice, buttonLabel: string) {
  await waitFor(() => expect(device.openDialogs).not.toHaveLength(0));
  const dialog = device.openDialogs.shift();
  expect([dialog.confirmLabel, dialog.cancelLabel]).toContain(buttonLabel);
  await act(async () => dialog.resolve(buttonLabel === dialog.confirmLabel));
  return dialog;
}
