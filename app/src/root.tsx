import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { DeviceContext } from './device/context.ts';
import { ShiftContext } from './driver/shift/context.ts';
import { GestureRoot } from './navigation/gesture-root';
import { OverlayContext } from './navigation/overlay.ts';
import { routes } from './routes';
import type { Services } from './services.ts';
import { SyncContext } from './sync/context.ts';
import { useUser } from './sync/use-session.ts';
import { LanguageProvider } from './text/language.tsx';
import { useAppFonts } from './ui/fonts';
import { MapSettingsContext } from './ui/map/map-settings.ts';

/** The whole app, running on the services that its entry built. */
export function Root({ services }: { services: Services }): ReactNode {
  const { sync, shift, device, map, Overlay } = services;
  const hasFonts = useAppFonts();
  const [isRestored, setRestored] = useState(false);
  useEffect(() => void sync.ready.then(() => setRestored(true)), [sync]);
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SyncContext value={sync}>
        <QueryClientProvider client={sync.reads.client}>
          <DeviceContext value={device}>
            <MapSettingsContext value={map}>
              <OverlayContext value={Overlay && <Overlay />}>
                <ShiftContext value={shift}>
                  {hasFonts && isRestored && (
                    <AccountLanguageProvider>
                      <ExpoRoot context={routes} />
                    </AccountLanguageProvider>
                  )}
                </ShiftContext>
              </OverlayContext>
            </MapSettingsContext>
          </DeviceContext>
        </QueryClientProvider>
      </SyncContext>
    </GestureRoot>
  );
}

/** Takes `ExpoRoot` as a child, because each render of `ExpoRoot` remounts every screen. */
function AccountLanguageProvider({ children }: { children: ReactNode }): ReactNode {
  return <LanguageProvider choice={useUser()?.language}>{children}</LanguageProvider>;
}
