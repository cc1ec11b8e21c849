import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AccountScreen } from './account-screen';
import { buildProfile, buildSeasonData } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { pressControl } from '../../../test/user-actions';

jest.useFakeTimers();

async function renderWithUnsentChange() {
  const seasonData = buildSeasonData();
  const { store } = await renderScreen(AccountScreen, { seasons: [seasonData] });
  await act(() => store.actions.deleteTicket(seasonData.events[0].tickets[0]));
  return store;
}

it('shows the e-mail address and the not-affiliated notice', async () => {
  await renderScreen(AccountScreen);

  expect(screen.getByText('holder@example.com')).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with any team or league/)).toBeOnTheScreen();
});

it('signs out without a question when nothing is queued', async () => {
  const { store } = await renderScreen(AccountScreen);

  await pressControl('Sign out');

  await waitFor(() => expect(store.state.getState().sessionStatus).toBe('signedOut'));
});

it('keeps an unsent change when the user declines to discard it', async () => {
  const store = await renderWithUnsentChange();

  await pressControl('Sign out');
  expect(screen.getByRole('heading', { name: '1 change not sent yet' })).toBeOnTheScreen();
  await pressControl('Stay signed in');

  expect(store.state.getState()).toMatchObject({
    sessionStatus: 'signedIn',
    pendingMutationCount: 1,
  });
});

it('signs out when the user discards an unsent change', async () => {
  const store = await renderWithUnsentChange();

  await pressControl('Sign out');
  await pressControl('Discard and sign out');

  await waitFor(() => expect(store.state.getState().sessionStatus).toBe('signedOut'));
});

it('stays signed in and offers Retry when the deletion cannot reach the server', async () => {
  const { store } = await renderScreen(AccountScreen);

  await pressControl(/^Delete account/);
  await pressControl('Delete everything');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(store.state.getState().sessionStatus).toBe('signedIn');
});

it('sends a new password together with the e-mailed code', async () => {
  const profile = buildProfile();
  const handleRequest = jest.fn(({ url }) =>
    url.startsWith('/auth/') ? { data: { token: 'new-token', profile } } : undefined,
  );
  await renderScreen(AccountScreen, { profile, handleRequest });

  await pressControl(/^Set a password/);
  fireEvent.changeText(screen.getByLabelText('New password'), 'long enough');
  await pressControl('Continue');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  expect(handleRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      url: '/auth/verify',
      body: { email: profile.email, code: '123456', password: 'long enough' },
    }),
  );
});
