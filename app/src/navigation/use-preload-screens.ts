import type { Role } from '@resort-taxi/domain/contract/route.ts';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { routes } from '../routes';
import { useIsConnected } from '../sync/use-connection.ts';
import { accessTo } from './access.ts';

/** Matches the route files of screens that work offline, and captures their first path segment. */
const OFFLINE_SCREEN = /^\.\/(?:\(tabs\)\/)?(support|history|trips|driver-trips)[./]/;

/** A browser fetches a screen's code on its first use, which fails without a connection. */
export function usePreloadScreens(role: Role): void {
  const isConnected = useIsConnected();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isConnected) return;
    const routeFiles = routes.keys().filter((routeFile) => {
      const segment = OFFLINE_SCREEN.exec(routeFile)?.[1];
      return segment !== undefined && accessTo(segment).includes(role);
    });
    // A failed fetch is repeated on the next connection.
    void Promise.allSettled(routeFiles.map((routeFile) => routes<Promise<unknown>>(routeFile)));
  }, [isConnected, role]);
}
