import { Appearance, Dimensions, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import type { FormFactor } from './map-layout.ts';
import { themes, type Theme } from './tokens.ts';

// On the web, `useColorScheme` queries the browser on every render. A query between a scheme change
// and its event makes Chromium drop the event, which leaves a live screen in two themes.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

export function useTheme(): Theme {
  return themes[useAppearance().colorScheme === 'dark' ? 'dark' : 'light'];
}

const LARGE_TEXT_MIN_SCALE = 1.5;

const useFontScale = create(() => ({ fontScale: Dimensions.get('window').fontScale }));
Dimensions.addEventListener('change', ({ window }) =>
  useFontScale.setState({ fontScale: window.fontScale }),
);

/** Whether text is too large to share its row. Unlike `useBreakpoints`, it ignores resizes. */
export function useHasLargeText(): boolean {
  return useFontScale(({ fontScale }) => fontScale >= LARGE_TEXT_MIN_SCALE);
}

interface Breakpoints {
  formFactor: FormFactor;
  /** Room for two columns. */
  isWide: boolean;
  /** Room for a side bar and two panes. */
  isDesktop: boolean;
  /** A small phone, or a large text size: the most important content has to come first. */
  isShort: boolean;
}

const WIDE_WIDTH = 768;

function getFormFactor(width: number, height: number): FormFactor {
  if (width >= 600 && height < 500) return 'landscapePhone';
  return width >= WIDE_WIDTH ? 'large' : 'portraitPhone';
}

export function useBreakpoints(): Breakpoints {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    formFactor: getFormFactor(width, height),
    isWide: width >= WIDE_WIDTH,
    isDesktop: width >= 1100,
    isShort: height / fontScale < 760,
  };
}
