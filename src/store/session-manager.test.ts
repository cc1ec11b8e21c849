import { buildProfile } from '../../test/fixtures';
import { buildSaleChanges, startSyncHarness } from '../../test/sync-harness';
import { TEST_TOKEN } from '../../test/test-store';
import { waitForState } from '../../test/wait-for-state';

const UNAUTHORIZED_REPLY = { status: 401, data: { code: 'unauthorized', message: 'Sign in.' } };

async function startWithQueuedSale() {
  const harness = await startSyncHarness({ reportError: jest.fn() });
  await harness.save(buildSaleChanges([harness.getTicket()], 12000));
  return harness;
}

async function expireSession(harness) {
  harness.replies['PUT /tickets'] = () => UNAUTHORIZED_REPLY;
  await expect(harness.sync()).rejects.toThrow();
  await waitForState(harness.store, ({ hasSessionExpired }) => hasSessionExpired);
  delete harness.replies['PUT /tickets'];
  harness.requests.length = 0;
}

function signIn(harness, profile) {
  harness.replies['POST /auth/password'] = () => ({ data: { token: 'new-token', profile } });
  return harness.store.actions.signInWithPassword({ email: profile.email, password: 'password' });
}

describe('launch', () => {
  it('ignores a token that has no stored account', async () => {
    const harness = await startSyncHarness();
    await harness.adapters.keyValueStorage.multiRemove(['accountId']);

    await harness.relaunch();

    expect(harness.getState().sessionStatus).toBe('signedOut');
  });

  it('restores the preferences', async () => {
    const harness = await startSyncHarness();
    await harness.store.actions.updatePreferences({ isPushEnabled: false });

    await harness.relaunch();

    expect(harness.getState().preferences).toMatchObject({
      isPushEnabled: false,
      hasDeclinedPushPrompt: false,
    });
  });

  it('marks a session as new only in the launch that signed in', async () => {
    const harness = await startSyncHarness();
    await harness.store.actions.signOut();
    await signIn(harness, harness.profile);
    expect(harness.getState().isNewSession).toBe(true);

    await harness.relaunch();

    expect(harness.getState()).toMatchObject({ sessionStatus: 'signedIn', isNewSession: false });
  });
});

describe('signOut', () => {
  it('leaves only the preferences in storage', async () => {
    const harness = await startWithQueuedSale();

    await harness.store.actions.signOut();

    expect(harness.listKeys('')).toEqual(['preferences']);
  });

  it('removes the cursor before any other entry', async () => {
    const harness = await startSyncHarness();
    const removedKeys = [];
    harness.adapters.keyValueStorage.beforeWrite = (key) => removedKeys.push(key);

    await harness.store.actions.signOut();

    expect(removedKeys[0]).toMatch(/\/cursor$/);
  });

  it('cancels the scheduled notifications', async () => {
    const { store, adapters } = await startSyncHarness();
    await adapters.pushGateway.schedule({ id: 'reminder-1' });

    await store.actions.signOut();

    expect(await adapters.pushGateway.listScheduledIds()).toEqual([]);
  });

  it('ends the session on the server', async () => {
    const harness = await startSyncHarness();
    const logoutRequest = new Promise((resolve) => {
      harness.replies['POST /auth/logout'] = resolve;
    });

    await harness.store.actions.signOut();

    expect(await logoutRequest).toMatchObject({ authorization: `Bearer ${TEST_TOKEN}` });
  });
});

describe('a 401', () => {
  it('keeps the queue for the next sign-in of that account', async () => {
    const harness = await startWithQueuedSale();
    await expireSession(harness);

    await signIn(harness, harness.profile);
    await harness.sync();

    expect(harness.getSentTicketEdits()).toMatchObject([
      { statusDetails: { soldPriceCents: 12000 } },
    ]);
  });

  it('does not send the queue as another account', async () => {
    const harness = await startWithQueuedSale();
    await expireSession(harness);

    await signIn(harness, buildProfile());
    await harness.sync();

    expect(harness.getSentTicketEdits()).toEqual([]);
  });

  it('is ignored when a pending password change replaces the refused token', async () => {
    const harness = await startSyncHarness();
    const { apiClient, actions } = harness.store;
    harness.replies['GET /reminders'] = () => UNAUTHORIZED_REPLY;
    harness.replies['POST /auth/verify'] = async () => {
      await expect(apiClient.get('/reminders')).rejects.toThrow();
      return { data: { token: 'new-token', profile: harness.profile } };
    };

    await actions.signInWithCode({
      email: harness.profile.email,
      code: '123456',
      password: 'password',
    });
    await harness.sync();

    expect(harness.getState().sessionStatus).toBe('signedIn');
    expect(harness.requests.at(-1).authorization).toBe('Bearer new-token');
  });
});
