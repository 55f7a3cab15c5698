import { billingRoutes } from '@resort-taxi/domain/contract/billing.ts';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { ReasonDialog } from '../parts/reason-dialog.tsx';
import { agentBillingText } from './text.ts';

interface TipRefundDialogProps {
  tripId: string;
  tipCents: number;
  onClose: () => void;
}

export function TipRefundDialog({ tripId, tipCents, onClose }: TipRefundDialogProps): ReactNode {
  const text = useText(agentBillingText);
  const { money } = useFormat();
  const refundTip = useWrite(billingRoutes.refundTip);
  const [id] = useState(randomUUID);
  return (
    <ReasonDialog
      draftKey={`tip-refund-${tripId}`}
      title={text.refundTip}
      message={text.refundTipMessage(money(tipCents))}
      confirmLabel={text.refundTip}
      onConfirm={(reason) =>
        refundTip.mutateAsync({ params: { id: tripId }, body: { id, reason } })
      }
      onClose={onClose}
    />
  );
}
