import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { clearInitialURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useMemo } from 'react';

import { SyncStatusFrame } from '@/components/sync-status-frame';
import { OverlayHost } from '@/components/ui/overlay-host';
import { clearOverlays } from '@/components/ui/overlay-store';
import { useAppState } from '@/store/app-context';

import { createLinkingOptions } from './linking';
import { ReminderManager } from './reminder-manager';
import { RootNavigator } from './root-navigator';
import type { RootStackParamList } from './routes';
import { useNavigationTheme } from './use-navigation-theme';

/** Renders nothing, which keeps the splash screen up, until the stored session has been read. */
export function AppNavigation(): ReactElement | null {
  const sessionStatus = useAppState((state) => state.sessionStatus);
  const isSignedIn = sessionStatus === 'signedIn';
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const theme = useNavigationTheme();
  const linking = useMemo(() => createLinkingOptions(isSignedIn), [isSignedIn]);

  // A sheet or an Undo toast must not outlive its session.
  useEffect(() => (isSignedIn ? clearOverlays : undefined), [isSignedIn]);
  // Android can mount the app again in the same process, which must not reopen the last link.
  useEffect(() => clearInitialURL, []);

  if (sessionStatus === 'loading') return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={SplashScreen.hide}
    >
      <OverlayHost>
        <SyncStatusFrame>
          <RootNavigator isSignedIn={isSignedIn} />
        </SyncStatusFrame>
      </OverlayHost>
      <ReminderManager navigationRef={navigationRef} />
    </NavigationContainer>
  );
}
