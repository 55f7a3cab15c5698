import { useColorScheme, useWindowDimensions } from 'react-native';
import { themes, type Theme } from './tokens.ts';

export function useTheme(): Theme {
  return themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

interface Breakpoints {
  /** Room for a side panel beside the map. */
  isWide: boolean;
  /** Room for a side bar and two panes. */
  isDesktop: boolean;
}

export function useBreakpoints(): Breakpoints {
  const { width } = useWindowDimensions();
  return { isWide: width >= 768, isDesktop: width >= 1100 };
}
