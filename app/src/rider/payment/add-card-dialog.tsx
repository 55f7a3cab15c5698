import { cardRoutes } from '@resort-taxi/domain/contract/cards.ts';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/context.ts';
import { useSync } from '../../sync/context.ts';
import { useConfig } from '../../sync/use-config.ts';
import { useText } from '../../text/language.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { paymentText } from './text.ts';

interface AddCardDialogProps {
  /** The new card is the default by now. */
  onAdded: () => Promise<void>;
  onClose: () => void;
}

export function AddCardDialog({ onAdded, onClose }: AddCardDialogProps): ReactNode {
  const text = useText(paymentText);
  const { api } = useSync();
  const { cardEntry } = useDevice();
  const { cardFormKey } = useConfig();
  return (
    <Dialog title={text.addCard} onClose={onClose}>
      <cardEntry.Form
        cardFormKey={cardFormKey ?? ''}
        beginSetup={() => api.call(cardRoutes.beginSetup, {})}
        onToken={(token) => api.call(cardRoutes.save, { body: { token } }).then(onAdded)}
      />
    </Dialog>
  );
}
