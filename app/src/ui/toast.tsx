import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announcement.ts';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { radius, space } from './tokens.ts';
import { TopNotice } from './top-notice.tsx';

const SHOWN_MS = 5000;

interface Toast {
  title: string;
  message?: string;
  tone?: 'danger';
}

type ShowToast = (toast: Toast | string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { colors, raised } = useTheme();
  const [toast, setToast] = useState<Toast | null>(null);
  const show = useCallback<ShowToast>(
    (next) => setToast(typeof next === 'string' ? { title: next } : next),
    [],
  );
  useAnnouncement(toast?.title);

  useEffect(() => {
    if (!toast) return;
    // The timer can fire after a newer toast is set and before this effect is cleaned up.
    const hideToast = (): void => setToast((current) => (current === toast ? null : current));
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <TopNotice aria-live="polite" style={styles.region}>
        {toast && (
          <View style={[styles.toast, raised, { backgroundColor: colors[toast.tone ?? 'ink'] }]}>
            <Text weight={700} color="surface">
              {toast.title}
            </Text>
            {toast.message ? (
              <Text variant="secondary" color="surface">
                {toast.message}
              </Text>
            ) : null}
          </View>
        )}
      </TopNotice>
    </ToastContext>
  );
}

/** Shows a few words for a few seconds, over whatever screen is open. */
export function useToast(): ShowToast {
  const show = use(ToastContext);
  if (!show) throw new Error('useToast needs a ToastProvider above it');
  return show;
}

const styles = StyleSheet.create({
  region: { pointerEvents: 'none' },
  toast: {
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
