import { screen, userEvent } from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Appends `text` to a field, one key at a time. */
export async function typeText(label, text) {
  await userEvent.type(await screen.findByLabelText(label), text);
}
