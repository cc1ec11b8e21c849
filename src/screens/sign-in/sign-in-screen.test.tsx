import { act, fireEvent, screen } from '@testing-library/react-native';

import { SignInScreen } from './sign-in-screen';
import { buildProfile } from '../../../test/fixtures';
import { renderScreen } from '../../../test/render-screen';
import { pressControl } from '../../../test/user-actions';

jest.useFakeTimers();

const EMAIL = 'holder@example.com';
const SESSION_REPLY = { data: { token: 'token-1', profile: buildProfile() } };

/** `replies` overrides the reply of a route; the array holds one reply per request. */
async function renderSignIn(replies = {}) {
  const requests = [];
  const { store } = await renderScreen(SignInScreen, {
    isSignedIn: false,
    handleRequest: ({ url, body }) => {
      if (!url.startsWith('/auth/')) return undefined;
      requests.push({ url, body });
      return replies[url]?.length ? replies[url].shift() : SESSION_REPLY;
    },
  });
  await enterText('E-mail', ` ${EMAIL} `);
  return { store, requests };
}

function buildRefusal(status, message) {
  return { status, data: { code: 'refused', message } };
}

function enterText(label, text) {
  return act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));
}

it('names a malformed address without sending it', async () => {
  const { requests } = await renderSignIn();

  await enterText('E-mail', 'holder@example');
  await pressControl('Email me a code');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like you@example.com');
  expect(requests).toEqual([]);
});

it('signs in as soon as an autofilled code is complete', async () => {
  const { store } = await renderSignIn();
  await pressControl('Email me a code');
  expect(screen.getByLabelText('Code')).toHaveProp('autoComplete', 'one-time-code');

  await enterText('Code', '123456');

  expect(store.state.getState().sessionStatus).toBe('signedIn');
});

it('shows why a code was refused', async () => {
  await renderSignIn({ '/auth/verify': [buildRefusal(422, 'That code is wrong.')] });
  await pressControl('Email me a code');

  await enterText('Code', '000000');

  expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong.');
});

it('sends a new code on request', async () => {
  const { requests } = await renderSignIn();
  await pressControl('Email me a code');

  await pressControl('Send a new code');

  expect(requests).toEqual(Array(2).fill({ url: '/auth/code', body: { email: EMAIL } }));
});

it('is busy while the request is pending', async () => {
  await renderSignIn({ '/auth/code': [new Promise(() => {})] });

  await pressControl('Email me a code');

  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeBusy();
});

it('continues after Retry when the server was unreachable', async () => {
  await renderSignIn({ '/auth/code': [undefined] });
  await pressControl('Email me a code');

  await pressControl('Retry');

  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});

it('offers no Retry for a rate limit', async () => {
  await renderSignIn({ '/auth/code': [buildRefusal(429, 'Try again later.')] });

  await pressControl('Email me a code');

  expect(screen.getByText('Try again later.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('offers a code after a refused password', async () => {
  await renderSignIn({ '/auth/password': [buildRefusal(422, 'No match.')] });
  await pressControl('Use a password');
  await enterText('Password', 'incorrect');
  await pressControl('Sign in');
  expect(screen.getByRole('alert')).toHaveTextContent('No match.');

  await pressControl('Email me a code');

  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});

it('resets a forgotten password by sending the new one with the code', async () => {
  const { requests } = await renderSignIn();
  await pressControl('Use a password');
  await pressControl('Forgot password?');
  await enterText('New password', 'long enough');
  await pressControl('Continue');

  await enterText('Code', '123456');

  expect(requests.at(-1)).toEqual({
    url: '/auth/verify',
    body: { email: EMAIL, code: '123456', password: 'long enough' },
  });
});

it('keeps the address when going back a step', async () => {
  await renderSignIn();
  await pressControl('Email me a code');

  await pressControl('Back');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(/holder@example\.com/);
});
