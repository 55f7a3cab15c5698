import { privacyRoutes } from '@resort-taxi/domain/contract/privacy.ts';
import { getDeletionDueAt } from '@resort-taxi/domain/erasure.ts';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useMe } from '../sync/use-session.ts';
import { useWrite } from '../sync/use-write.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { Column } from '../ui/layout.tsx';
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

function PendingDeletion({ requestedAt }: { requestedAt: string }): ReactNode {
  const text = useText(privacyText);
  const format = useFormat();
  const showToast = useToast();
  const withdraw = useWrite(privacyRoutes.withdrawDeletion);
  const dueDate = format.fullDate(getDeletionDueAt(new Date(requestedAt)));
  return (
    <Column gap="sm">
      <Banner icon={Trash} title={text.pendingTitle(dueDate)} message={text.pendingHint} />
      <Button
        label={text.withdraw}
        size="compact"
        busy={withdraw.isPending}
        onPress={() => withdraw.mutate({}, { onSuccess: () => showToast(text.withdrawn) })}
      />
      <FieldError message={withdraw.error?.message} />
    </Column>
  );
}

export function DeletionRow(): ReactNode {
  const text = useText(privacyText);
  const { deletionRequestedAt } = useMe();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      {deletionRequestedAt ? (
        <PendingDeletion requestedAt={deletionRequestedAt} />
      ) : (
        <ListRow
          icon={Trash}
          tone="danger"
          title={text.requestDeletion}
          subtitle={text.requestDeletionHint}
          onPress={() => setConfirming(true)}
        />
      )}
      {isConfirming && <DeletionDialog onClose={() => setConfirming(false)} />}
    </>
  );
}
