import { placeRoutes } from '@resort-taxi/domain/contract/places.ts';
import type { ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { useToast } from '../../ui/toast.tsx';
import { agentPlacesText } from './text.ts';

/** Needs no confirmation, because pressing it again undoes it. */
export function RetireButton({
  placeId,
  isRetired,
}: {
  placeId: string;
  isRetired: boolean;
}): ReactNode {
  const text = useText(agentPlacesText);
  const showToast = useToast();
  const write = useWrite(isRetired ? placeRoutes.restore : placeRoutes.retire);
  const toggleRetired = (): void =>
    write.mutate(
      { params: { id: placeId } },
      {
        onSuccess: () => showToast(isRetired ? text.restoredToast : text.retiredToast),
        onError: (error) => showToast({ title: error.message, tone: 'danger' }),
      },
    );
  return (
    <Button
      label={isRetired ? text.restore : text.retire}
      variant={isRetired ? 'outline' : 'danger'}
      size="desktop"
      busy={write.isPending}
      onPress={toggleRetired}
    />
  );
}
