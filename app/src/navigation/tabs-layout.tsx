import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useMe } from '../sync/use-session.ts';
import { accessTo, homes } from './access.ts';
import { TabBar } from './tab-bar.tsx';
import { usePreloadScreens } from './use-preload-screens.ts';

export function TabsLayout(): ReactNode {
  const { role } = useMe();
  const home = homes[role].slice(1);
  usePreloadScreens(role);
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      // The driver's home listens for requests, whichever tab is in front.
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: role !== 'driver' || route.name !== home,
      })}
      screenLayout={({ route, children }) =>
        accessTo(route.name).includes(role) ? children : <Redirect href={homes[role]} />
      }
    />
  );
}
