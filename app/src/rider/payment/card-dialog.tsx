import { cardRoutes, type Card } from '@resort-taxi/domain/contract/cards.ts';
import type { ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { cardsText } from './cards-text.ts';

export function CardDialog({ card, onClose }: { card: Card; onClose: () => void }): ReactNode {
  const text = useText(cardsText);
  const { cardEnding } = useText(tripText);
  const makeDefault = useWrite(cardRoutes.makeDefault);
  const remove = useWrite(cardRoutes.remove);
  const input = { params: { id: card.id } };
  return (
    <Dialog
      title={cardEnding(card.last4)}
      message={card.isDefault ? text.defaultHint : undefined}
      onClose={onClose}
      actions={
        <>
          {!card.isDefault && (
            <Button
              label={text.makeDefault}
              busy={makeDefault.isPending}
              onPress={() => makeDefault.mutate(input, { onSuccess: onClose })}
            />
          )}
          <Button
            label={text.remove}
            variant="danger"
            busy={remove.isPending}
            onPress={() => remove.mutate(input, { onSuccess: onClose })}
          />
        </>
      }
    >
      <FieldError message={(remove.error ?? makeDefault.error)?.message} />
    </Dialog>
  );
}
