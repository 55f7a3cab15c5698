import { catalogue } from '@resort-taxi/domain/language.ts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { FieldError } from '../../ui/text-field.tsx';

const saveCardText = catalogue({ en: 'Save card', fr: 'Enregistrer la carte' });

/** The end of every card form: the button, and the reason when saving fails. */
export function SaveCardButton({ save }: { save: () => Promise<unknown> }): ReactNode {
  const label = useText(saveCardText);
  const { mutate, error, isPending } = useMutation({ mutationFn: save });
  return (
    <>
      <FieldError message={error?.message} />
      <Button label={label} busy={isPending} onPress={() => mutate()} />
    </>
  );
}
