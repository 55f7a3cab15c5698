import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { FontWeight } from './tokens.ts';

/** Loads Inter, and says whether text can be drawn yet. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Inter500: Inter_500Medium,
    Inter600: Inter_600SemiBold,
    Inter700: Inter_700Bold,
    Inter800: Inter_800ExtraBold,
  });
  return isLoaded || error !== null;
}

export function font(weight: FontWeight): TextStyle {
  return { fontFamily: `Inter${weight}` };
}
