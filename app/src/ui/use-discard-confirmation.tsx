import { useState, type ReactNode } from 'react';
import { DiscardDialog } from './discard-dialog.tsx';

interface DiscardConfirmation {
  requestClose: () => void;
  /**
   * Null unless the user is being asked. Render it instead of the form's dialog, so that iOS never
   * has two modals to dismiss at once.
   */
  discardDialog: ReactNode;
}

/** Asks for confirmation before a dialog with unsaved edits calls `onClose`. */
export function useDiscardConfirmation(
  hasEdits: boolean,
  onClose: () => void,
): DiscardConfirmation {
  const [isConfirming, setConfirming] = useState(false);
  return {
    requestClose: hasEdits ? () => setConfirming(true) : onClose,
    discardDialog: isConfirming ? (
      <DiscardDialog onDiscard={onClose} onCancel={() => setConfirming(false)} />
    ) : null,
  };
}
