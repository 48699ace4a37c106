import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.lottracker.ledger';
const INDIGO = '#4F46E5';
const NIGHT = '#0D111D';
const CAMERA_USE = { cameraPermission: 'Scan barcodes and take item photos.', microphonePermission: false };

const NEVER_ALLOWED = ['android.permission.RECORD_AUDIO', 'com.google.android.c2dm.permission.RECEIVE'];
// A development build loads its code over the network. Without this permission, the barcode library's usage reports cannot leave.
const DEVELOPMENT_ONLY = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];
const isDevelopment = process.env.APP_VARIANT === 'development';

const BACKUP_TYPE = `${APP_ID}.backup`;
const IOS_LIST_TYPES = ['org.openxmlformats.spreadsheetml.sheet', 'public.comma-separated-values-text', 'public.json'];
// Android matches by type alone. A CSV goes by many, and a .zaego backup has none of its own.
const ANDROID_FILE_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'application/json',
  'application/octet-stream',
];

const config: ExpoConfig = {
  name: 'Lot Tracker',
  slug: 'food-inventory-lot-tracker',
  scheme: 'lottracker',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      // iOS then hands over a copy, which the app can read without further rights.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        { CFBundleTypeName: 'Backup', CFBundleTypeRole: 'Viewer', LSHandlerRank: 'Owner', LSItemContentTypes: [BACKUP_TYPE] },
        { CFBundleTypeName: 'List', CFBundleTypeRole: 'Viewer', LSHandlerRank: 'Alternate', LSItemContentTypes: IOS_LIST_TYPES },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: BACKUP_TYPE,
          UTTypeDescription: 'Lot Tracker backup',
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: { 'public.filename-extension': ['zaego'] },
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: isDevelopment ? NEVER_ALLOWED : [...NEVER_ALLOWED, ...DEVELOPMENT_ONLY],
    intentFilters: [
      { action: 'VIEW', category: ['DEFAULT'], data: ANDROID_FILE_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })) },
    ],
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: INDIGO },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: INDIGO,
        dark: { image: './assets/mark.png', backgroundColor: NIGHT },
      },
    ],
    ['expo-image-picker', { ...CAMERA_USE, photosPermission: 'Choose a photo for an item.' }],
    ['expo-camera', { ...CAMERA_USE, recordAudioAndroid: false }],
    // Without a scene manifest, a build made with Xcode 27 stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withoutMirroring',
    './plugins/withoutCloudBackup',
    './plugins/withoutPush',
    ['expo-notifications', { icon: './assets/mark.png', color: INDIGO }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
