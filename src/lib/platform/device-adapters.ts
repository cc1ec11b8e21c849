import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { AccessibilityInfo } from 'react-native';

import { expoFileExporter } from './expo-file-exporter';
import { expoFilePicker } from './expo-file-picker';
import { createExpoPushGateway } from './expo-push-gateway';
import { NativeDateTimePicker } from './native-date-time-picker';
import { createNativeDeviceEvents } from './native-device-events';
import { nativeKeyValueStorage } from './native-key-value-storage';
import { nativeLinkSharer } from './native-link-sharer';
import type { PlatformAdapters } from './platform-adapters';
import { secureTokenStorage } from './secure-token-storage';

export function createDeviceAdapters(apiUrl: string): PlatformAdapters {
  return {
    tokenStorage: secureTokenStorage,
    keyValueStorage: nativeKeyValueStorage,
    deviceEvents: createNativeDeviceEvents(apiUrl),
    fileExporter: expoFileExporter,
    filePicker: expoFilePicker,
    linkSharer: nativeLinkSharer,
    systemSettings: { openAppSettings: openSettings },
    screenReader: {
      moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    },
    pushGateway: createExpoPushGateway(),
    DateTimePicker: NativeDateTimePicker,
    generateId: randomUUID,
  };
}
