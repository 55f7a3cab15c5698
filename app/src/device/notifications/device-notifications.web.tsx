import type { Alert } from '@resort-taxi/domain/contract/live.ts';
import { createStore, useStore } from 'zustand';
import { AlertBanner } from './alert-banner.tsx';
import type { Notifications } from './notifications.ts';

/** A banner in the page while it is in view, and the browser's own notification while it is not. */
export function createNotifications(): Notifications {
  const banner = createStore<{ alert?: Alert }>(() => ({}));
  const openers = new Set<(href: string) => void>();
  const mutedHrefs = new Set<string>();
  const close = (): void => banner.setState({ alert: undefined });
  let raised: Notification | undefined;

  function open({ href }: Alert): void {
    close();
    raised?.close();
    window.focus();
    openers.forEach((opener) => opener(href));
  }

  function raise(alert: Alert, seq: number): boolean {
    try {
      // The tag makes one notification of what several tabs hear.
      raised = new Notification(alert.title, { body: alert.body, tag: `alert-${seq}` });
      raised.onclick = () => open(alert);
      return Notification.permission === 'granted';
    } catch {
      // Phones' browsers let only a service worker notify.
      return false;
    }
  }

  return {
    async askPermission() {
      if ('Notification' in window && Notification.permission === 'default') {
        await Notification.requestPermission();
      }
    },
    show(alert, seq) {
      if (alert.channel === 'emergencies') {
        // A visible console has its own banner. It may be unattended, so phones still need the push.
        if (document.hidden) raise(alert, seq);
        return Promise.resolve(false);
      }
      if (document.hidden) return Promise.resolve(raise(alert, seq));
      // A request takes over the driver's screen and rings by itself.
      if (alert.channel !== 'offers' && !mutedHrefs.has(alert.href)) banner.setState({ alert });
      return Promise.resolve(true);
    },
    muteAlerts(href) {
      mutedHrefs.add(href);
      return () => void mutedHrefs.delete(href);
    },
    clear() {
      close();
      raised?.close();
    },
    onOpen(listener) {
      openers.add(listener);
      return () => void openers.delete(listener);
    },
    Banner: function Banner() {
      const { alert } = useStore(banner);
      return alert && <AlertBanner alert={alert} onOpen={() => open(alert)} onClose={close} />;
    },
  };
}
