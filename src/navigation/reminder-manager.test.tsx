import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '@/components/ui/overlay-host';
import { AppContext } from '@/store/app-context';

import { ReminderManager } from './reminder-manager';
import { buildSeasonData } from '../../test/fixtures';
import { createScreenAdapters } from '../../test/render-screen';
import { seedAccount, startTestStore } from '../../test/test-store';

const Stack = createNativeStackNavigator();
const PROMPT_TITLE = 'Never miss a game';

function EmptyScreen() {
  return null;
}

/** The container has a linking configuration, as in the app, which delays the navigator's mount. */
async function launchApp({
  gateway = {},
  routeName = 'Seasons',
  isSignedIn = true,
  ...account
} = {}) {
  const adapters = createScreenAdapters({ isConnected: false });
  const pushGateway = Object.assign(adapters.pushGateway, gateway);
  if (isSignedIn) await seedAccount(adapters, { seasons: [buildSeasonData()], ...account });
  const store = await startTestStore({ adapters });
  const navigationRef = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <AppContext value={{ store, adapters }}>
        <NavigationContainer
          ref={navigationRef}
          linking={{ prefixes: [], getInitialURL: async () => null }}
        >
          <OverlayHost>
            <Stack.Navigator initialRouteName={routeName}>
              {['Seasons', 'AddSeason', 'EventDetail', 'PendingActions'].map((name) => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </OverlayHost>
          <ReminderManager navigationRef={navigationRef} />
        </NavigationContainer>
      </AppContext>
    </GestureHandlerRootView>,
  );
  await waitFor(() => expect(store.state.getState().pushPermission).not.toBeNull(), {
    timeout: 10_000,
  });
  const listRoutes = () =>
    navigationRef.getRootState().routes.map(({ name, params }) => params?.eventId ?? name);
  return { store, pushGateway, navigationRef, listRoutes };
}

describe('a tapped notification', () => {
  it('opens its game above the game that is open', async () => {
    const { pushGateway, listRoutes } = await launchApp();
    act(() => pushGateway.tapReminder({ eventId: 'event-1' }));
    act(() => pushGateway.tapReminder({ eventId: 'event-2' }));
    expect(listRoutes()).toEqual(['Seasons', 'event-1', 'event-2']);
  });

  it('does not open the same game twice', async () => {
    const { pushGateway, listRoutes } = await launchApp();
    act(() => pushGateway.tapReminder({ eventId: 'event-1' }));
    act(() => pushGateway.tapReminder({ eventId: 'event-1' }));
    expect(listRoutes()).toEqual(['Seasons', 'event-1']);
  });

  it('opens To do for a summary', async () => {
    const { pushGateway, listRoutes } = await launchApp();
    act(() => pushGateway.tapReminder({ eventId: null }));
    expect(listRoutes()).toEqual(['Seasons', 'PendingActions']);
  });

  it('opens its game from a cold start', async () => {
    const { listRoutes } = await launchApp({ gateway: { launchEventId: 'event-1' } });
    expect(listRoutes()).toEqual(['Seasons', 'event-1']);
  });

  it('opens nothing when signed out', async () => {
    const { listRoutes } = await launchApp({
      gateway: { launchEventId: 'event-1' },
      isSignedIn: false,
    });
    expect(listRoutes()).toEqual(['Seasons']);
  });
});

describe('the permission prompt', () => {
  const gateway = { permission: 'undetermined' };

  it('requests the permission once accepted', async () => {
    const { store } = await launchApp({ gateway });
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Turn on reminders' })),
    );
    expect(store.state.getState().pushPermission).toBe('granted');
  });

  it('requests nothing and is remembered once declined', async () => {
    const { store, pushGateway } = await launchApp({ gateway });
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Not now' })));
    expect(pushGateway.permission).toBe('undetermined');
    expect(store.state.getState().preferences.hasDeclinedPushPrompt).toBe(true);
  });

  it.each([
    ['with no season', { seasons: [] }],
    ['after it was declined', { preferences: { hasDeclinedPushPrompt: true } }],
    ['with the push switch off', { preferences: { isPushEnabled: false } }],
    ['after a refusal in the system', { gateway: { permission: 'denied' } }],
  ])('stays closed %s', async (_, options) => {
    await launchApp({ gateway, ...options });
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('waits until the wizard is left', async () => {
    const { navigationRef } = await launchApp({ gateway, routeName: 'AddSeason' });
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    await act(async () => navigationRef.navigate('Seasons'));
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });
});

it('saves the push token in the profile when the gateway has one', async () => {
  const { store } = await launchApp({ gateway: { getToken: async () => 'device-token' } });
  await waitFor(() => expect(store.state.getState().data.profile.pushToken).toBe('device-token'));
});
