import { Asset } from 'expo-asset';
import type { Chime } from './chime.ts';

export function createChime(): Chime {
  return {
    ring() {
      const { uri } = Asset.fromModule(require('../../../assets/sounds/chime.wav') as string);
      // A browser refuses both sound and vibration until the page has been touched.
      new Audio(uri).play().then(
        () => 'vibrate' in navigator && navigator.vibrate([300, 150, 300]),
        () => undefined,
      );
    },
  };
}
