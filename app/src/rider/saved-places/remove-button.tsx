import { savedPlaceRoutes, type SavedPlace } from '@resort-taxi/domain/contract/saved-places.ts';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { savedPlacesText } from './text.ts';

interface RemoveButtonProps {
  savedPlace: SavedPlace;
  onRemoved: () => void;
}

export function RemoveButton({
  savedPlace: { id, name },
  onRemoved,
}: RemoveButtonProps): ReactNode {
  const text = useText(savedPlacesText);
  const remove = useWrite(savedPlaceRoutes.remove);
  const [isConfirming, setConfirming] = useState(false);
  const closeDialog = (): void => setConfirming(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={text.remove}
        color="danger"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && !remove.isSuccess && (
        <Dialog
          title={text.removeTitle(name)}
          onClose={closeDialog}
          actions={
            <>
              <Button
                label={text.remove}
                variant="danger"
                busy={remove.isPending}
                onPress={() => remove.mutate({ params: { id } }, { onSuccess: onRemoved })}
              />
              <Button label={text.keep} variant="secondary" onPress={closeDialog} />
            </>
          }
        >
          <FieldError message={remove.error?.message} />
        </Dialog>
      )}
    </>
  );
}
