import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '@/components/ui/overlay-host';
import { AppContext } from '@/store/app-context';

import { createStoreAdapters } from './memory-adapters';
import { buildSyncResponse, seedAccount, startTestStore } from './test-store';

const ROUTE_NAMES = [
  'SignIn',
  'Tabs',
  'Seasons',
  'Analytics',
  'Reminders',
  'Account',
  'AddSeason',
  'PendingActions',
  'SeasonHome',
  'SeasonAnalytics',
  'SeasonSettings',
  'PackageEventSelector',
  'SpreadsheetImport',
  'ShareInventory',
  'SheetPreview',
  'ShareLinkEditor',
  'EventDetail',
  'EventEditor',
  'TicketEditor',
  'PublicSheet',
  'NotFound',
];

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/** Drive it with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
function FakeDateTimePicker({ label, ...props }) {
  return <View accessible aria-label={label} {...props} />;
}

export function createScreenAdapters({ isConnected }) {
  return {
    ...createStoreAdapters({ isConnected }),
    fileExporter: { shareCsv: jest.fn(async () => {}), sharePdf: jest.fn(async () => {}) },
    filePicker: { pickFile: jest.fn(async () => null) },
    linkSharer: { copyUrl: jest.fn(async () => {}), shareUrl: jest.fn(async () => {}) },
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    screenReader: { moveFocus: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
  };
}

/**
 * Renders `Component` with a real store, as the route `ScreenUnderTest` on top of `Tabs`. Every
 * other route is empty, so `navigationRef.getCurrentRoute()` shows where a tap navigated.
 *
 * The account comes from `seasons`, `profile`, `links`, `teams` and `preferences`. The device is
 * offline unless `handleRequest` is given (see `test-store.ts`). Its default reply to `GET /sync`
 * has no changes.
 */
export async function renderScreen(
  Component,
  { params, adapters: adapterOverrides, handleRequest, isSignedIn = true, ...account } = {},
) {
  const adapters = {
    ...createScreenAdapters({ isConnected: handleRequest !== undefined }),
    ...adapterOverrides,
  };
  if (isSignedIn) await seedAccount(adapters, account);
  const store = await startTestStore({
    adapters,
    handleRequest: async (request) =>
      (await handleRequest?.(request)) ??
      (handleRequest && request.url === '/sync' ? { data: buildSyncResponse() } : undefined),
  });
  const navigationRef = createNavigationContainerRef();
  const initialState = {
    index: 1,
    routes: [{ name: 'Tabs' }, { name: 'ScreenUnderTest', params }],
  };

  render(
    <GestureHandlerRootView>
      <AppContext value={{ store, adapters }}>
        <NavigationContainer ref={navigationRef} initialState={initialState}>
          <OverlayHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="ScreenUnderTest" component={Component} />
              {ROUTE_NAMES.map((name) => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </OverlayHost>
        </NavigationContainer>
      </AppContext>
    </GestureHandlerRootView>,
  );
  // Lets the effects that load icons and read adapters finish.
  await act(async () => {});

  return { store, adapters, navigationRef };
}
