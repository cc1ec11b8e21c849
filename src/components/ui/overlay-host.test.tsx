import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  ScrollView,
  Text,
  TextInput,
} from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';

import { AppContext } from '@/store/app-context';

import { confirmAction, confirmDiscard } from './confirm-sheet';
import { OverlayHost } from './overlay-host';
import { openSheet, showToast } from './overlay-store';
import { Sheet } from './sheet';

const confirmation = { title: 'Delete ticket?', message: 'This is final.', confirmLabel: 'Delete' };
const screenReader = { moveFocus: jest.fn() };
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
  jest.clearAllMocks();
  render(
    <AppContext value={{ adapters: { screenReader } }}>
      <OverlayHost>
        <Text>Screen content</Text>
      </OverlayHost>
    </AppContext>,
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

it('moves the screen reader to the heading of a new sheet', async () => {
  await act(async () => void confirmAction(confirmation));
  act(() => jest.runOnlyPendingTimers());
  expect(screenReader.moveFocus.mock.lastCall[0].props.children).toBe(confirmation.title);
});

it('scrolls a sheet to the focused field once the keyboard has shrunk it', async () => {
  const field = { measureLayout: (_content, onSuccess) => onSuccess(0, 400, 300, 48) };
  await act(async () => void confirmAction(confirmation));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 280 } } });
  act(() => KeyboardEvents.addListener.mock.lastCall[1]());

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 200 });
});

it('lets screen readers reach a toast above a sheet', async () => {
  await act(async () => void confirmAction(confirmation));
  await act(async () => showToast({ message: 'Failed', action: { label: 'Retry', onPress() {} } }));
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('announces a toast', async () => {
  await act(async () => showToast({ message: 'Saved' }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

it('shows a toast at the top while the keyboard is open', async () => {
  await useKeyboardState.withImplementation(
    (selector) => selector({ isVisible: true }),
    async () => await act(async () => showToast({ message: 'Saved' })),
  );
  expect(screen.UNSAFE_getByProps({ role: 'status' }).props.style).toEqual({ top: 8 });
});

it('hides a toast on request', async () => {
  await act(async () => showToast({ message: 'Saved' }));
  await pressButton('Hide message');
  expect(screen.queryByText('Saved')).toBeNull();
});

it('runs the action of a toast', async () => {
  const onPress = jest.fn();
  await act(async () => showToast({ message: 'Saved', action: { label: 'Undo', onPress } }));
  await pressButton('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('hides a toast after its timeout', async () => {
  await act(async () => showToast({ message: 'Saved' }));
  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText('Saved')).toBeNull();
});
