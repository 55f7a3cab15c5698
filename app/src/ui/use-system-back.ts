import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * For a step inside a route, where the system's Back would discard every step. Android's Back calls
 * `onBack` instead, and iOS's swipe is disabled. The router cannot intercept a browser's Back.
 */
export function useSystemBack(onBack: (() => void) | null): void {
  const navigation = useNavigation();
  const isActive = useIsFocused() && onBack !== null && Platform.OS !== 'web';
  const goBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isActive) return;
    navigation.setOptions({ gestureEnabled: false });
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => {
      subscription.remove();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [isActive, navigation]);
}
