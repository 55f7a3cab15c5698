import { Appearance, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { themes, type Theme } from './tokens.ts';

// On the web, `useColorScheme` queries the browser on every render. A query between a scheme change
// and its event makes Chromium drop the event, which leaves a live screen in two themes.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

export function useTheme(): Theme {
  return themes[useAppearance().colorScheme === 'dark' ? 'dark' : 'light'];
}

interface Breakpoints {
  /** Room for a side panel beside the map. */
  isWide: boolean;
  /** Room for a side bar and two panes. */
  isDesktop: boolean;
  /** A small phone, or a large text size: the most important content has to come first. */
  isShort: boolean;
}

export function useBreakpoints(): Breakpoints {
  const { width, height, fontScale } = useWindowDimensions();
  return { isWide: width >= 768, isDesktop: width >= 1100, isShort: height / fontScale < 760 };
}
