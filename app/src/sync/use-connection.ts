import { useStore } from 'zustand';
import { useSync } from './context.ts';

/** True from 30 s after the server was last heard until it is heard again. */
export function useIsReconnecting(): boolean {
  return useStore(useSync().live.state, ({ isReconnecting }) => isReconnecting);
}

export function useIsConnected(): boolean {
  return useStore(useSync().live.state, ({ isOpen }) => isOpen);
}
