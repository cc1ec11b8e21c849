import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceEvents } from './platform-adapters';

export function createNativeDeviceEvents(apiUrl: string): DeviceEvents {
  // By default NetInfo probes a third-party address.
  NetInfo.configure({ reachabilityUrl: `${apiUrl.replace(/\/$/, '')}/health` });

  return {
    subscribeToConnectivity: (listener) =>
      // `isConnected` is null while the state is unknown.
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    subscribeToForeground: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS does not report the network changes that happen while the app is suspended.
        if (state === 'active') NetInfo.refresh().catch(console.error);
        listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}
