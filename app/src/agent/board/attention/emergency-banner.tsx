import { boardRoutes, type AttentionItem } from '@resort-taxi/domain/contract/board.ts';
import { useRouter } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useWrite } from '../../../sync/use-write.ts';
import { useText } from '../../../text/language.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { useToast } from '../../../ui/toast.tsx';
import { attentionText } from './text.ts';
import { useItemDescription } from './use-item-description.ts';

/** An emergency that no agent has taken. Taking it opens the board, where it stays until cleared. */
export function EmergencyBanner({ item }: { item: AttentionItem }): ReactNode {
  const text = useText(attentionText);
  const router = useRouter();
  const showToast = useToast();
  const { title, details } = useItemDescription(item);
  const take = useWrite(boardRoutes.takeAttention);
  const takeEmergency = (): void =>
    void take.mutateAsync({ params: { id: item.id } }).then(
      () => router.navigate('/agent'),
      (error: Error) => showToast({ title: error.message, tone: 'danger' }),
    );
  return (
    <Banner
      tone="danger"
      icon={Siren}
      title={title}
      message={details}
      action={
        <Button size="desktop" label={text.take} busy={take.isPending} onPress={takeEmergency} />
      }
    />
  );
}
