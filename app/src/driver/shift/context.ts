import { createContext, use } from 'react';
import type { Shift } from './create-shift.ts';

export const ShiftContext = createContext<Shift | null>(null);

export function useShift(): Shift {
  const shift = use(ShiftContext);
  if (!shift) throw new Error('useShift is only for screens under <Root>');
  return shift;
}
