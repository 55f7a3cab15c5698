import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useDevice } from '../device/context.ts';
import { useIsConnected } from '../sync/use-connection.ts';
import { useWrite } from '../sync/use-write.ts';

/** Opens the screen that a tapped alert names, and tells the server where to push. */
export function Alerts(): ReactNode {
  const { notifications } = useDevice();
  const router = useRouter();
  const isConnected = useIsConnected();
  const { mutate: register } = useWrite(accountRoutes.setPushToken);

  useEffect(() => notifications.onOpen((href) => router.navigate(href)), [notifications, router]);
  // Each connection asks and registers afresh, which also covers a new session and a failed try.
  useEffect(() => {
    if (isConnected) return notifications.onPushToken?.((token) => register({ body: { token } }));
  }, [notifications, isConnected, register]);

  return notifications.Banner && <notifications.Banner />;
}
