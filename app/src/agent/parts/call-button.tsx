import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useToast } from '../../ui/toast.tsx';
import { ActionButton } from './action-button.tsx';
import { formatPhone } from './format-phone.ts';

/** Opens the dialler. A device without one, such as a tablet, shows the number instead. */
export function CallButton({ label, phone }: { label: string; phone: string }): ReactNode {
  const showToast = useToast();
  const openDialler = (): void =>
    void Linking.openURL(`tel:${phone}`).catch(() => showToast(formatPhone(phone)));
  return <ActionButton label={label} onPress={openDialler} />;
}
