import { agentTripRoutes, type TripDetail } from '@resort-taxi/domain/contract/agent-trips.ts';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../../sync/use-write.ts';
import { useFormat } from '../../../text/format.ts';
import { useText } from '../../../text/language.tsx';
import { Text } from '../../../ui/text.tsx';
import { ActionButton } from '../../parts/action-button.tsx';
import { attentionNames } from '../../parts/attention-names.ts';
import { Panel } from '../../parts/panel.tsx';
import { ReasonDialog } from '../../parts/reason-dialog.tsx';
import { tripActionText } from './text.ts';

export function UnbilledRidePanel({ detail }: { detail: TripDetail }): ReactNode {
  const text = useText(tripActionText);
  const title = useText(attentionNames).unbilled_ride;
  const format = useFormat();
  const router = useRouter();
  const bill = useWrite(agentTripRoutes.bill);
  const [isDialogOpen, setDialogOpen] = useState(false);
  const { trip, unbilledRide } = detail;
  if (!unbilledRide) return null;

  async function billRide(reason: string): Promise<void> {
    const { tripId } = await bill.mutateAsync({ params: { id: trip.id }, body: { reason } });
    router.setParams({ id: tripId });
  }

  const hint = text.billHint(
    format.time(unbilledRide.startedAt),
    format.time(unbilledRide.endedAt),
  );
  return (
    <Panel
      title={title}
      actions={
        <ActionButton variant="primary" label={text.bill} onPress={() => setDialogOpen(true)} />
      }
    >
      <Text variant="secondary">{hint}</Text>
      {isDialogOpen && (
        <ReasonDialog
          draftKey={`bill-ride-${trip.id}`}
          title={text.bill}
          message={trip.totalCents === null ? hint : `${hint} ${text.feeRemains}`}
          confirmLabel={text.bill}
          onConfirm={billRide}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </Panel>
  );
}
