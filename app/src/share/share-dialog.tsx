import { sharingRoutes } from '@resort-taxi/domain/contract/sharing.ts';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactNode } from 'react';
import { hasShareSheet, openShareSheet } from '../device/share-sheet/share-sheet';
import { useWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { Announcer } from '../ui/announcer.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { Column } from '../ui/layout.tsx';
import { FailedState, LoadingState } from '../ui/states.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { useToast } from '../ui/toast.tsx';
import { shareText } from './text.ts';

interface ShareDialogProps {
  tripId: string;
  onClose: () => void;
}

/** Creates the link on opening, because browsers allow sharing only directly within a press. */
export function ShareDialog({ tripId, onClose }: ShareDialogProps): ReactNode {
  const text = useText(shareText);
  const showToast = useToast();
  const { mutate: createLink, data: link, error } = useWrite(sharingRoutes.createLink);
  const revokeLink = useWrite(sharingRoutes.revokeLink);
  const input = { params: { id: tripId } };
  useEffect(() => createLink({ params: { id: tripId } }), [createLink, tripId]);

  function finishRevoking(): void {
    onClose();
    showToast(text.revoked);
  }

  return (
    <Dialog title={text.title} message={text.explanation} onClose={onClose}>
      {error && <FailedState message={error.message} onRetry={() => createLink(input)} />}
      {!error && !link && <LoadingState />}
      {link && (
        <Column gap="sm">
          <LinkActions url={link.url} />
          <Button
            label={text.revoke}
            variant="danger"
            busy={revokeLink.isPending}
            onPress={() => revokeLink.mutate(input, { onSuccess: finishRevoking })}
          />
          <FieldError message={revokeLink.error?.message} />
        </Column>
      )}
    </Dialog>
  );
}

function LinkActions({ url }: { url: string }): ReactNode {
  const text = useText(shareText);
  const [result, setResult] = useState<'copied' | 'failed' | null>(null);
  const isCopied = result === 'copied';

  const sendLink = (): void =>
    void openShareSheet(text.invitation, url).catch(() => setResult('failed'));

  async function copyLink(): Promise<void> {
    const wasCopied = await setStringAsync(url).catch(() => false);
    setResult(wasCopied ? 'copied' : 'failed');
  }

  return (
    <>
      <Card>
        <Text variant="secondary" selectable>
          {url}
        </Text>
      </Card>
      <FieldError message={result === 'failed' ? text.failed : null} />
      {hasShareSheet && <Button label={text.send} icon={Share} onPress={sendLink} />}
      <Button
        label={isCopied ? text.copied : text.copy}
        icon={isCopied ? Check : Copy}
        variant={hasShareSheet ? 'secondary' : 'primary'}
        onPress={() => void copyLink()}
      />
      <Announcer message={isCopied ? text.copied : ''} />
    </>
  );
}
