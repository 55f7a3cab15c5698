import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRefusals, tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import { calculateCancelFare, FREE_CANCEL_SECONDS, type Fare } from '@resort-taxi/domain/fare.ts';
import { secondsBetween } from '@resort-taxi/domain/time.ts';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSync } from '../../sync/context.ts';
import { isRefusal } from '../../sync/errors.ts';
import { useIsConnected } from '../../sync/use-connection.ts';
import { useNow } from '../../sync/use-now.ts';
import { usePending } from '../../sync/use-outbox.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { ActionTile } from '../../ui/action-tile.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Text } from '../../ui/text.tsx';
import { waitlistText } from '../waiting-list/text.ts';
import { cancelText } from './text.ts';

/** A button during the search. Once a driver accepts, the last tile of a wrapping action row. */
export function CancelAction({ trip }: { trip: Trip }): ReactNode {
  const text = useText(cancelText);
  const { leave } = useText(waitlistText);
  const format = useFormat();
  const { outbox } = useSync();
  const isConnected = useIsConnected();
  const isQueued = usePending(tripRoutes.cancel).some(({ input }) => input.params.id === trip.id);
  const [isAsking, setAsking] = useState(false);
  const [isFeeDue, setFeeDue] = useState(false);
  const { fee, freeSeconds } = useCancelTerms(trip, isFeeDue);

  async function cancel(): Promise<void> {
    setAsking(false);
    const body = { agreedFeeCents: fee?.totalCents ?? 0 };
    const queued = await outbox.add(tripRoutes.cancel, { params: { id: trip.id }, body });
    await queued.result.catch((error: unknown) => {
      // The outbox shows any other refusal itself.
      if (!isRefusal(error, tripRefusals.cancel_fee_due)) return;
      outbox.dismiss(queued.id);
      setFeeDue(true);
      setAsking(true);
    });
  }

  function terms(): string {
    if (!trip.acceptedAt) return text.freeWhileSearching;
    if (fee) return text.costs(format.money(fee.totalCents));
    if (trip.freeCancelUntil && freeSeconds > FREE_CANCEL_SECONDS)
      return text.freeUntil(format.time(trip.freeCancelUntil));
    return freeSeconds > 0 ? text.freeFor(format.stopwatch(freeSeconds)) : text.free;
  }

  if (isQueued && !isConnected)
    return (
      <View style={styles.fullWidth}>
        <Banner icon={CloudOff} title={text.queued} message={text.queuedHint} />
      </View>
    );
  return (
    <>
      {trip.acceptedAt ? (
        <ActionTile
          icon={X}
          iconColor="danger"
          label={text.cancel}
          aria-label={text.cancelRide}
          busy={isQueued}
          onPress={() => setAsking(true)}
        />
      ) : (
        <Button
          variant="secondary"
          label={trip.waitlistEndsAt ? leave : text.cancelRequest}
          busy={isQueued}
          onPress={() => void cancel()}
        />
      )}
      <Text variant="secondary" color="muted" align="center" tabular style={styles.fullWidth}>
        {isQueued ? text.sending : terms()}
      </Text>
      {isAsking && (
        <CancelDialog fee={fee} onConfirm={() => void cancel()} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

/** Once the server has said that the fee is due, it is, whatever this phone's clock says. */
function useCancelTerms(trip: Trip, isFeeDue: boolean): { fee: Fare | null; freeSeconds: number } {
  const now = new Date(useNow());
  if (!trip.acceptedAt || !trip.freeCancelUntil) return { fee: null, freeSeconds: Infinity };
  const acceptedAt = new Date(trip.acceptedAt);
  const freeUntil = new Date(trip.freeCancelUntil);
  const isLate = isFeeDue || now > freeUntil;
  return {
    fee: isLate ? calculateCancelFare(trip.tariff) : null,
    freeSeconds: secondsBetween(now > acceptedAt ? now : acceptedAt, freeUntil),
  };
}

interface CancelDialogProps {
  fee: Fare | null;
  onConfirm: () => void;
  onClose: () => void;
}

function CancelDialog({ fee, onConfirm, onClose }: CancelDialogProps): ReactNode {
  const text = useText(cancelText);
  const { money, duration } = useFormat();
  return (
    <Dialog
      title={text.question}
      message={
        fee
          ? text.fee(duration(FREE_CANCEL_SECONDS), money(fee.cancelFeeCents), money(fee.taxCents))
          : text.free
      }
      onClose={onClose}
      actions={
        <>
          <Button
            variant="danger"
            label={fee ? text.confirmFee(money(fee.totalCents)) : text.confirmFree}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={text.keep} onPress={onClose} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' } });
