import { createContext, use } from 'react';
import type { Sync } from './create-sync.ts';

export const SyncContext = createContext<Sync | null>(null);

export function useSync(): Sync {
  const sync = use(SyncContext);
  if (!sync) throw new Error('useSync is only for screens under <Root>');
  return sync;
}
