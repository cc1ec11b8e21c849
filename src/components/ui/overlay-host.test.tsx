import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { confirmAction, confirmDiscard } from './confirm-sheet';
import { OverlayHost } from './overlay-host';
import { openSheet, showToast } from './overlay-store';
import { Sheet } from './sheet';

const confirmation = { title: 'Delete ticket?', message: 'This is final.', confirmLabel: 'Delete' };
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Android's back button, or VoiceOver's escape gesture. */
const triggerSystemDismiss = Platform.select({
  android: () => addBackListener.mock.lastCall[1](),
  ios: () => fireEvent(screen.getByLabelText(confirmation.title), 'accessibilityEscape'),
});

function pressButton(name) {
  return act(async () => void fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <OverlayHost>
      <Text>Screen content</Text>
    </OverlayHost>,
  );
});

it.each([
  ['Delete', true],
  ['Cancel', false],
  ['Dismiss', false],
])('resolves a confirmation on %s to %s', async (buttonName, expected) => {
  let result;
  await act(async () => void (result = confirmAction(confirmation)));
  await pressButton(buttonName);
  expect(await result).toBe(expected);
});

it('closes the sheet on the system dismiss action', async () => {
  await act(async () => void confirmAction(confirmation));
  await act(async () => triggerSystemDismiss());
  expect(screen.queryByText(confirmation.title)).toBeNull();
});

it('hides the screen from screen readers while a sheet is open', async () => {
  await act(async () => void confirmAction(confirmation));
  expect(screen.queryByText('Screen content')).toBeNull();
});

it('keeps a sheet open when the user declines to discard', async () => {
  await act(
    async () =>
      void openSheet(() => <Sheet title="Record a sale" confirmDismiss={confirmDiscard} />),
  );
  await pressButton('Dismiss');
  await pressButton('Keep editing');
  expect(screen.getByText('Record a sale')).toBeOnTheScreen();
});

it('runs the action of a toast', async () => {
  const onPress = jest.fn();
  act(() => showToast({ message: 'Saved', action: { label: 'Undo', onPress } }));
  await pressButton('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('hides a toast after its timeout', () => {
  act(() => showToast({ message: 'Saved' }));
  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText('Saved')).toBeNull();
});
