// The release configuration. APP_VARIANT=development makes the one build that may reach Metro.

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palette from './src/styles/palette.json';

// The stores want a higher one for every upload.
const BUILD_NUMBER = 2;

const isDevelopment = process.env.APP_VARIANT === 'development';
const appId = isDevelopment ? 'app.arabicvocabulary.trainer.dev' : 'app.arabicvocabulary.trainer';

// Expo's template and the audio library ask for these; the app uses none.
const UNUSED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const blockedPermissions = [...UNUSED_PERMISSIONS, ...(isDevelopment ? [] : ['INTERNET'])];

const config: ExpoConfig = {
  name: isDevelopment ? 'Arabic Vocabulary (dev)' : 'Arabic Vocabulary',
  slug: 'arabic-vocabulary-trainer',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
    },
  },
  android: {
    package: appId,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    predictiveBackGestureEnabled: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      backgroundColor: palette.light.fill,
      foregroundImage: './assets/icons/mark.png',
      monochromeImage: './assets/icons/mark.png',
    },
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Built with Xcode 27, an app without the scene life cycle crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Without the list, iOS offers the app only English and system dialogs ignore the other four.
    ['expo-localization', { supportsRTL: false, supportedLocales: { ios: ['en', 'de', 'tr', 'fr', 'id'] } }],
    // Android would lay a scrim of its own behind its three buttons, over the app's theme.
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      { image: './assets/icons/mark.png', imageWidth: 240, backgroundColor: palette.light.fill },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
