import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { DialogButtons } from './dialog-buttons.tsx';
import { Dialog } from './dialog.tsx';
import { uiText } from './ui-text.ts';

interface DiscardDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactNode {
  const text = useText(uiText);
  return (
    <Dialog
      title={text.discardQuestion}
      onClose={onCancel}
      actions={
        <DialogButtons
          primary={{ label: text.discard, variant: 'danger', onPress: onDiscard }}
          secondary={{ label: text.keepEditing, onPress: onCancel }}
        />
      }
    />
  );
}
