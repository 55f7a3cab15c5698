import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { hasDrafts } from '../../ui/use-draft-form.ts';

/**
 * Makes a browser ask before a reload or a closed tab loses a form draft. Drafts stay in memory,
 * because they hold callers' personal data.
 */
export function useUnloadWarning(): void {
  const client = useQueryClient();
  useEffect(() => {
    if (Platform.OS !== 'web') return;

    function handleBeforeUnload(event: BeforeUnloadEvent): void {
      if (hasDrafts(client)) event.preventDefault();
    }

    window.addEventListener('beforeunload', handleBeforeUnload);
    return () => window.removeEventListener('beforeunload', handleBeforeUnload);
  }, [client]);
}
