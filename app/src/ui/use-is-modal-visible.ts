import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const IOS_DISMISSAL_MS = 100;

let lastUnmountedAt = -Infinity;

/**
 * The `visible` prop for a Modal that is open while mounted. iOS dismisses a modal asynchronously;
 * one presented meanwhile never appears and blocks all touches. An unmounted Modal gets no
 * `onDismiss`, so a dialog that replaces another waits `IOS_DISMISSAL_MS` instead.
 */
export function useIsModalVisible(): boolean {
  const [isVisible, setVisible] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const delayMs = Math.max(0, lastUnmountedAt + IOS_DISMISSAL_MS - performance.now());
    const timer = setTimeout(() => setVisible(true), delayMs);
    return () => {
      clearTimeout(timer);
      lastUnmountedAt = performance.now();
    };
  }, []);
  return isVisible;
}
