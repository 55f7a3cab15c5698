import { privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import { getDeletionDueAt } from '@resort-taxi/domain/erasure.ts';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo';
import { useState, type ReactNode } from 'react';
import { useMe } from '../sync/use-session.ts';
import { useWrite } from '../sync/use-write.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { useToast } from '../ui/toast.tsx';
import { privacyText } from './privacy-text.ts';

function DeletionDialog({ onClose }: { onClose: () => void }): ReactNode {
  const text = useText(privacyText);
  const { role } = useMe();
  const request = useWrite(privacyRoutes.requestDeletion);
  return (
    <Dialog
      title={text.confirmTitle}
      message={text.confirmHint}
      onClose={onClose}
      actions={
        <>
          <Button
            label={text.confirm}
            variant="danger"
            busy={request.isPending}
            onPress={() => request.mutate({}, { onSuccess: onClose })}
          />
          <Button label={text.keepAccount} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text>{text.consequences[role]}</Text>
      <FieldError message={request.error?.message} />
    </Dialog>
  );
}

/** Null unless the user has a pending deletion. */
function usePendingDeletionMessage(): string | null {
  const text = useText(privacyText);
  const format = useFormat();
  const { deletionRequestedAt } = useMe();
  if (!deletionRequestedAt) return null;
  return text.pendingTitle(format.fullDate(getDeletionDueAt(new Date(deletionRequestedAt))));
}

export function PendingDeletionBanner(): ReactNode {
  const text = useText(privacyText);
  const pendingMessage = usePendingDeletionMessage();
  if (!pendingMessage) return null;
  return <Banner icon={Trash} title={pendingMessage} message={text.pendingHint} />;
}

export function DeletionRow(): ReactNode {
  const text = useText(privacyText);
  const showToast = useToast();
  const pendingMessage = usePendingDeletionMessage();
  const withdraw = useWrite(privacyRoutes.withdrawDeletion);
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      {pendingMessage ? (
        <ListRow
          icon={Undo}
          tone="warn"
          title={text.withdraw}
          subtitle={pendingMessage}
          trailing={null}
          onPress={() => withdraw.mutate({}, { onSuccess: () => showToast(text.withdrawn) })}
        />
      ) : (
        <ListRow
          icon={Trash}
          tone="danger"
          title={text.requestDeletion}
          subtitle={text.requestDeletionHint}
          onPress={() => setConfirming(true)}
        />
      )}
      <FieldError message={withdraw.error?.message} />
      {isConfirming && <DeletionDialog onClose={() => setConfirming(false)} />}
    </>
  );
}
