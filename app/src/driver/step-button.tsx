import { useEffect, useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../ui/button.tsx';

const SETTLE_MS = 700;

/**
 * Each step appears where the last one was and cannot be undone, so it waits a moment before it
 * takes a press: a glove that bounces must not both start and end a trip.
 */
export function StepButton({ label, disabled, ...rest }: ButtonProps): ReactNode {
  const [settledLabel, setSettledLabel] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(setSettledLabel, SETTLE_MS, label);
    return () => clearTimeout(timer);
  }, [label]);
  return (
    <Button label={label} size="driver" disabled={disabled || label !== settledLabel} {...rest} />
  );
}
