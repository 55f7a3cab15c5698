import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { openDialer } from '../device/dialer.ts';
import { useConfig } from '../sync/use-config.ts';
import { formatPhone } from '../text/format-phone.ts';
import { useText } from '../text/language.tsx';
import { Button, type ButtonProps } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { callText } from './text.ts';

export function CallDispatchButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const text = useText(callText);
  const { phone } = useConfig().company;
  const [hasDialer, setHasDialer] = useState(true);
  if (!phone) return null;
  return (
    <>
      <Button
        label={text.callDispatch}
        icon={Phone}
        variant={variant}
        onPress={() => void openDialer(phone).then(setHasDialer)}
      />
      <FieldError message={hasDialer ? null : text.noDialer(formatPhone(phone))} />
    </>
  );
}

interface CallDispatchDialogProps {
  title: string;
  /** Why dispatch is needed. */
  message: string;
  onClose: () => void;
}

export function CallDispatchDialog(props: CallDispatchDialogProps): ReactNode {
  const text = useText(callText);
  const { phone } = useConfig().company;
  return (
    <Dialog {...props} actions={<CallDispatchButton />}>
      <Text variant="row" selectable>
        {phone ? formatPhone(phone) : text.noDispatchPhone}
      </Text>
    </Dialog>
  );
}
