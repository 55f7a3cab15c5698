import { useEffect, useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../ui/button.tsx';
import { useClosedDialogCount } from '../ui/dialog.tsx';

const ENABLE_DELAY_MS = 700;

/**
 * A step cannot be undone, and it appears where the previous step's button or a dialog's was. It
 * starts disabled each time, so that a glove's double tap cannot end a trip.
 */
export function StepButton({ label, disabled, ...rest }: ButtonProps): ReactNode {
  const appearanceKey = `${label} ${useClosedDialogCount()}`;
  const [enabledKey, setEnabledKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(setEnabledKey, ENABLE_DELAY_MS, appearanceKey);
    return () => clearTimeout(timer);
  }, [appearanceKey]);
  return (
    <Button
      label={label}
      size="driver"
      disabled={disabled || appearanceKey !== enabledKey}
      {...rest}
    />
  );
}
