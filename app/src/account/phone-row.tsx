import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useConfig } from '../sync/use-config.ts';
import { useMe } from '../sync/use-session.ts';
import { formatPhone } from '../text/format-phone.ts';
import { useText } from '../text/language.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { useToast } from '../ui/toast.tsx';
import { PhoneDialog } from './phone-dialog.tsx';
import { phoneText } from './phone-text.ts';
import { accountText } from './text.ts';

export function PhoneRow(): ReactNode {
  const text = useText(phoneText);
  const { phone: phoneLabel } = useText(accountText);
  const showToast = useToast();
  const me = useMe();
  const phone = me.phone && formatPhone(me.phone);
  const { canText } = useConfig();
  const [isEditing, setEditing] = useState(false);

  function finishEditing(): void {
    setEditing(false);
    showToast(text.saved);
  }

  // Without an SMS provider, a new number cannot be confirmed.
  if (!canText) return phone ? <ListRow icon={Phone} title={phone} subtitle={phoneLabel} /> : null;
  return (
    <>
      <ListRow
        icon={Phone}
        title={phone ?? text.add}
        subtitle={phone ? text.change : text.purpose}
        onPress={() => setEditing(true)}
      />
      {isEditing && <PhoneDialog onConfirmed={finishEditing} onClose={() => setEditing(false)} />}
    </>
  );
}
