import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.lottracker.ledger';
const INDIGO = '#4F46E5';

const config: ExpoConfig = {
  name: 'Lot Tracker',
  slug: 'food-inventory-lot-tracker',
  scheme: 'lottracker',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: INDIGO },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: INDIGO }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for an item.',
        cameraPermission: 'Scan barcodes and take item photos.',
        microphonePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
