import { act, fireEvent, screen, within } from '@testing-library/react-native';

// Each function waits for its control. name and label are strings or RegExps.

export async function pressControl(role, name, container = screen) {
  const control = await container.findByRole(role, {
    name,
    disabled: false,
    busy: false,
  });
  // userEvent.press would hold each press for 130 ms of real time.
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** A tab of the tab bar or of a screen's header. */
export function pressTab(name) {
  return pressControl('tab', name);
}

export async function pressDialogButton(name) {
  const dialog = within(await screen.findByTestId('dialog'));
  await pressControl('button', name, dialog);
}

/** Replaces a text field's content. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
