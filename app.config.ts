import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { fixedColors } from './theme.config';

const APPLICATION_ID = 'app.homestand.mobile';

const config: ExpoConfig = {
  name: 'Homestand',
  slug: 'homestand',
  scheme: 'homestand',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A restored cache and queue would have no session token to go with them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: fixedColors.brandGold,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: fixedColors.brandGold,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: fixedColors.brandGold },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    '@react-native-community/datetimepicker',
    './plugins/with-async-storage-size',
  ],
};

export default config;
