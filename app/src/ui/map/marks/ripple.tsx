import { useEffect, type ReactNode } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';

/** Grows its content from nothing while fading it out, over and over. */
export function Ripple({
  periodMs,
  children,
}: {
  periodMs: number;
  children: ReactNode;
}): ReactNode {
  const scale = useAnimatedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.ease);
    const loop = Animated.loop(
      Animated.timing(scale, { toValue: 1, duration: periodMs, easing, useNativeDriver: true }),
    );
    loop.start();
    return () => loop.stop();
  }, [scale, periodMs]);

  return (
    <Animated.View style={{ opacity: Animated.subtract(1, scale), transform: [{ scale }] }}>
      {children}
    </Animated.View>
  );
}
