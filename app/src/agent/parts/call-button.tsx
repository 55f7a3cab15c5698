import type { ReactNode } from 'react';
import { openDialer } from '../../device/dialer.ts';
import { useToast } from '../../ui/toast.tsx';
import { ActionButton } from './action-button.tsx';
import { formatPhone } from '../../text/format-phone.ts';

/** Opens the dialer. A device without one, such as a tablet, shows the number instead. */
export function CallButton({ label, phone }: { label: string; phone: string }): ReactNode {
  const showToast = useToast();
  const startCall = (): void =>
    void openDialer(phone).then((isOpened) => {
      if (!isOpened) showToast(formatPhone(phone));
    });
  return <ActionButton label={label} onPress={startCall} />;
}
