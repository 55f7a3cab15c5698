import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * Under `npm run dev` the server is on the computer that served the app, at a port of its own. An
 * export names no port, and is served by the server itself.
 */
export function getServerUrl(): string {
  const port: unknown = process.env.EXPO_PUBLIC_SERVER_PORT;
  if (typeof port !== 'string') return location.origin;
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${port}`;
}
