import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactNode } from 'react';
import { useBreakpoints } from '../../ui/theme.ts';
import { DiscardDialog } from '../../ui/discard-dialog.tsx';
import { HeaderButton } from '../parts/header-button.tsx';

/** Asks for confirmation on a phone, where the button does not show `label`. */
export function ResetButton({ label, onReset }: { label: string; onReset: () => void }): ReactNode {
  const { isWide } = useBreakpoints();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <HeaderButton
        icon={Eraser}
        variant="outline"
        label={label}
        onPress={isWide ? onReset : () => setConfirming(true)}
      />
      {isConfirming && <DiscardDialog onDiscard={onReset} onCancel={() => setConfirming(false)} />}
    </>
  );
}
