import './global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Raleway_800ExtraBold } from '@expo-google-fonts/raleway/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/error-boundary';
import type { PlatformAdapters } from '@/lib/platform/platform-adapters';
import { AppNavigation } from '@/navigation/app-navigation';
import { AppContext } from '@/store/app-context';
import { createAppStore } from '@/store/create-app-store';

void SplashScreen.preventAutoHideAsync();

const FONTS = { Inter_400Regular, Inter_600SemiBold, Raleway_800ExtraBold, ...Ionicons.font };

interface AppProps {
  apiUrl: string;
  adapters: PlatformAdapters;
}

export function App({ apiUrl, adapters }: AppProps): ReactElement {
  const [context] = useState(() => ({ store: createAppStore({ apiUrl, adapters }), adapters }));
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  useEffect(() => context.store.start(), [context]);
  if (fontError) throw fontError;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <AppContext value={context}>
            <ErrorBoundary>{areFontsLoaded && <AppNavigation />}</ErrorBoundary>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
