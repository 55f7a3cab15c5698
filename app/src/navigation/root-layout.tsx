import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, useMemo, type ReactNode } from 'react';
import { useConfig } from '../sync/use-config.ts';
import { CompanyNameContext } from '../ui/logo.tsx';
import { useTheme } from '../ui/theme.ts';
import { ToastProvider } from '../ui/toast.tsx';
import { Alerts } from './alerts.tsx';
import { Guard } from './guard.tsx';
import { OverlayContext } from './overlay.ts';
import { RefusedWriteNotice } from './refused-write-notice.tsx';

export function RootLayout(): ReactNode {
  const { scheme, colors } = useTheme();
  const { company } = useConfig();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.surface } };
  }, [scheme, colors]);
  return (
    <ThemeProvider value={theme}>
      <StatusBar />
      <CompanyNameContext value={company.name}>
        <ToastProvider>
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => <Guard screen={route.name}>{children}</Guard>}
          />
          <RefusedWriteNotice />
          <Alerts />
          {use(OverlayContext)}
        </ToastProvider>
      </CompanyNameContext>
    </ThemeProvider>
  );
}
