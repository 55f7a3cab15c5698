import type { Alert } from '@resort-taxi/domain/contract/live.ts';
import type { ComponentType } from 'react';

export interface Notifications {
  /** Prompts if the system still allows it. Call it when the user starts waiting for something. */
  askPermission(): Promise<void>;
  /** Raises an alert unless its push already has. Answers whether the user can have noticed it. */
  show(alert: Alert, seq: number): Promise<boolean>;
  /** Suppresses alerts that link to `href` while the app is in the foreground. Returns the undo. */
  muteAlerts(href: string): () => void;
  /** Takes down whatever is showing. */
  clear(): void;
  /** Hears the screen that a tapped alert asks for, also when the tap launched the app. */
  onOpen(listener: (href: string) => void): () => void;
  /** Hears this device's address for remote alerts, now or once alerts are allowed. */
  onPushToken?(listener: (token: string) => void): () => void;
  /** Draws alerts inside the app, where the system shows none over it. */
  Banner?: ComponentType;
}
