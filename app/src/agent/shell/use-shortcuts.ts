import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const STORAGE_KEY = 'agent-shortcuts';

export function areShortcutsEnabled(): boolean {
  return localStorage.getItem(STORAGE_KEY) !== 'false';
}

export function saveShortcutsEnabled(isEnabled: boolean): void {
  localStorage.setItem(STORAGE_KEY, String(isEnabled));
}

/** True when the key press belongs to a text field, an open dialog or a browser command. */
function isHandledElsewhere(event: KeyboardEvent): boolean {
  return (
    event.ctrlKey ||
    event.metaKey ||
    event.altKey ||
    (event.target instanceof Element && event.target.matches('input, textarea, select')) ||
    document.querySelector('[aria-modal="true"]') !== null
  );
}

/** In a browser, "/" focuses the page's search box or opens trip search, and "N" starts a booking. */
export function useShortcuts(): void {
  const router = useRouter();
  useEffect(() => {
    if (Platform.OS !== 'web') return;

    function handleKeyDown(event: KeyboardEvent): void {
      if (isHandledElsewhere(event) || !areShortcutsEnabled()) return;
      if (event.key === '/') {
        event.preventDefault();
        const searchBox = document.querySelector<HTMLElement>('[role="searchbox"]');
        if (searchBox) searchBox.focus();
        else router.navigate('/agent/trips');
      } else if (event.key === 'n' || event.key === 'N') {
        event.preventDefault();
        router.navigate('/agent/bookings/new');
      }
    }

    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [router]);
}
