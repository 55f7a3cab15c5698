import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'ca.resorttaxi.app';

// The app itself would refuse to start, but only once it had been built and installed.
if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's https:// address");
}

// Expo loads this file by itself, so it cannot import the theme.
const ACCENT = '#1247D9';
const SURFACE = { light: '#FFFFFF', dark: '#0E1A2A' };

const WHILE_ONLINE =
  'While you are online as a driver, your location brings you nearby requests and measures each fare, also with the screen off.';

const config: ExpoConfig = {
  name: 'Resort Taxi',
  slug: 'resort-taxi',
  scheme: 'resort-taxi',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { fr: './assets/locales/fr.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    // Unsent trips and cached receipts belong to this phone alone.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
  },
  web: { output: 'single', favicon: './assets/icons/splash.png' },
  experiments: { reactCompiler: true },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 120,
        backgroundColor: SURFACE.light,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: SURFACE.dark },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location sets your pick-up and shows the cabs near you.',
        locationAlwaysAndWhenInUsePermission: WHILE_ONLINE,
        locationAlwaysPermission: WHILE_ONLINE,
        // The library links to iOS's motion service, so the text must be there, unused.
        motionUsagePermission: 'Resort Taxi does not use your motion activity.',
        androidForegroundServiceIcon: './assets/icons/notification.png',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: ACCENT, defaultChannel: 'trips' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Drivers choose their photo and documents from their library.',
        cameraPermission: 'Drivers take pictures of themselves and their documents.',
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    ['@stripe/stripe-react-native', { enableGooglePay: false }],
  ],
};

export default config;
