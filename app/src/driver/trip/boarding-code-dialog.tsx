import {
  BOARDING_CODE_DIGITS,
  boardingCodeRefusals,
} from '@resort-taxi/domain/contract/boarding-code.ts';
import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { CallDispatchDialog } from '../../calls/call-dispatch-dialog.tsx';
import { boardingText } from '../../safety/boarding-text.ts';
import { isFinal, isRefusal } from '../../sync/errors.ts';
import { useIsConnected } from '../../sync/use-connection.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { CodeField } from '../../ui/code-field.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { useShift } from '../shift/context.ts';

interface BoardingCodeDialogProps {
  isLocked: boolean;
  onClose: () => void;
}

export function BoardingCodeDialog({ isLocked, onClose }: BoardingCodeDialogProps): ReactNode {
  const text = useText(boardingText);
  const lockedMessage = useText(boardingCodeRefusals.boarding_code_locked);
  const { steps } = useShift();
  const isConnected = useIsConnected();
  const [code, setCode] = useState('');
  const startTrip = useMutation({ mutationFn: steps.startWithCode, onSuccess: onClose });
  const { error } = startTrip;
  const isOffline = !isConnected || (error !== null && !isFinal(error));

  function changeCode(digits: string): void {
    setCode(digits);
    if (isFinal(error)) startTrip.reset();
  }

  function getErrorMessage(): string | null {
    if (!isFinal(error)) return null;
    const { message, details } = error;
    return isRefusal(error, boardingCodeRefusals.wrong_boarding_code)
      ? `${message}. ${text.remainingAttempts(Number(details.remainingAttempts))}`
      : message;
  }

  if (isLocked)
    return <CallDispatchDialog title={text.title} message={lockedMessage} onClose={onClose} />;
  return (
    <Dialog title={text.title} message={text.driverHint} onClose={onClose}>
      <CodeField
        hideLabel
        label={text.title}
        digitCount={BOARDING_CODE_DIGITS}
        value={code}
        error={getErrorMessage()}
        autoComplete="off"
        onChangeDigits={changeCode}
      />
      <Button
        label={isOffline ? text.startOffline : text.start}
        size="driver"
        disabled={code.length < BOARDING_CODE_DIGITS}
        busy={startTrip.isPending}
        onPress={() => startTrip.mutate({ boardingCode: code, offline: isOffline })}
      />
      {isOffline && <Banner icon={CloudOff} title={text.offline} message={text.offlineHint} />}
    </Dialog>
  );
}
