import { callRefusals, maskedCallRoute } from '@resort-taxi/domain/contract/calls.ts';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { PhoneDialog } from '../account/phone-dialog.tsx';
import { openDialer } from '../device/dialer.ts';
import { isRefusal } from '../sync/errors.ts';
import { useConfig } from '../sync/use-config.ts';
import { useWrite } from '../sync/use-write.ts';
import { formatPhone } from '../text/format-phone.ts';
import { useText } from '../text/language.tsx';
import { ActionTile } from '../ui/action-tile.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { useToast } from '../ui/toast.tsx';
import { CallDispatchDialog } from './call-dispatch-dialog.tsx';
import { callText } from './text.ts';

interface CallButtonProps {
  tripId: string;
  callee: 'driver' | 'rider';
}

/** Places a masked call. Asks for the caller's number if needed, and falls back to dispatch. */
export function CallButton({ tripId, callee }: CallButtonProps): ReactNode {
  const text = useText(callText);
  const notOfferedMessage = useText(callRefusals.calls_not_offered);
  const showToast = useToast();
  const { canMaskCalls, canText } = useConfig();
  const maskedCall = useWrite(maskedCallRoute);
  const [isAskingForPhone, setAskingForPhone] = useState(false);
  const [fallbackMessage, setFallbackMessage] = useState<string | null>(null);

  async function dialNumber({ number }: { number: string }): Promise<void> {
    const displayNumber = formatPhone(number);
    if (await openDialer(number))
      showToast({ title: text.dialling(displayNumber), message: text.privacy });
    else setFallbackMessage(text.noDialer(displayNumber));
  }

  function handleError(error: Error): void {
    if (!isRefusal(error, callRefusals.phone_required)) setFallbackMessage(error.message);
    else if (canText) setAskingForPhone(true);
    else setFallbackMessage(notOfferedMessage);
  }

  function startCall(): void {
    setAskingForPhone(false);
    if (!canMaskCalls) return setFallbackMessage(notOfferedMessage);
    maskedCall.mutateAsync({ params: { id: tripId } }).then(dialNumber, handleError);
  }

  const label = canMaskCalls ? text.callParty[callee] : text.callDispatch;
  return (
    <>
      {callee === 'driver' ? (
        <ActionTile
          icon={Phone}
          label={text.call}
          aria-label={label}
          busy={maskedCall.isPending}
          onPress={startCall}
        />
      ) : (
        <IconButton
          icon={Phone}
          label={label}
          variant="tile"
          size={56}
          disabled={maskedCall.isPending}
          onPress={startCall}
        />
      )}
      {isAskingForPhone && (
        <PhoneDialog onConfirmed={startCall} onClose={() => setAskingForPhone(false)} />
      )}
      {fallbackMessage !== null && (
        <CallDispatchDialog
          title={label}
          message={fallbackMessage}
          onClose={() => setFallbackMessage(null)}
        />
      )}
    </>
  );
}
