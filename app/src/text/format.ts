import { createContext, use } from 'react';
import type { Format } from './create-format.ts';

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat needs a LanguageProvider above it');
  return format;
}
