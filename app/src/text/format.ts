import type { Format } from '@resort-taxi/domain/format.ts';
import { createContext, use } from 'react';

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat needs a LanguageProvider above it');
  return format;
}
