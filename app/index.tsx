import '@expo/metro-runtime';
import './src/no-eval.ts';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { stripeCardEntry } from './src/device/card-entry/stripe-card-entry.tsx';
import { createChime } from './src/device/chime/device-chime';
import { createDeviceLocation } from './src/device/location/device-location';
import { createNotifications } from './src/device/notifications/device-notifications';
import { createStorage } from './src/device/storage/device-storage';
import { createTokenStore } from './src/device/token-store/device-token-store';
import { Root } from './src/root.tsx';
import { secureOrigin } from './src/secure-origin.ts';
import { createServices } from './src/services.ts';

const serverUrl = secureOrigin(
  Platform.OS === 'web' ? location.origin : process.env.EXPO_PUBLIC_SERVER_URL,
);

const services = createServices({
  serverUrl,
  device: {
    tokens: createTokenStore(),
    storage: createStorage(),
    notifications: createNotifications(),
    cardEntry: stripeCardEntry,
    location: createDeviceLocation(),
    chime: createChime(),
  },
  map: {
    styleUrl: { light: `${serverUrl}/map/light.json`, dark: `${serverUrl}/map/dark.json` },
    workerUrl: `${serverUrl}/map/maplibre-gl-worker.mjs`,
  },
});

registerRootComponent(() => <Root services={services} />);
