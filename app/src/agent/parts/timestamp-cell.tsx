import type { ReactNode } from 'react';
import { useFormat } from '../../text/format.ts';
import { CellText } from './cell-text.tsx';

export function TimestampCell({ instant }: { instant: string }): ReactNode {
  const { fullDate, time } = useFormat();
  return <CellText primary={fullDate(instant)} secondary={time(instant)} />;
}
