import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column } from './layout.tsx';
import { useReducedMotion } from './reduced-motion.ts';
import { useTheme } from './theme.ts';
import type { ColorName } from './tokens.ts';

const SPINNER_ARC = 0.3;

interface ProgressRingProps {
  label: string;
  /** From 0 to 1. Without it, the ring spins. */
  progress?: number;
  size?: number;
  color?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  label,
  progress,
  size = 56,
  color = 'accent',
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const rotate = useSpin(progress === undefined);
  const strokeWidth = size / 12;
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    fill: 'none',
    strokeWidth,
  };
  const length = 2 * Math.PI * ring.r;
  const share = Math.min(1, Math.max(0, progress ?? SPINNER_ARC));
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      {...(progress !== undefined && {
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(share * 100),
      })}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.line} />
          <Circle
            {...ring}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[share * length, length]}
          />
        </Svg>
      </Animated.View>
      {children}
    </Column>
  );
}

/** An angle that starts the arc at twelve o'clock, and turns it if asked to. */
function useSpin(isWanted: boolean): Animated.AnimatedInterpolation<string> {
  const [turn] = useState(() => new Animated.Value(0));
  const isSpinning = !useReducedMotion() && isWanted;
  useEffect(() => {
    if (!isSpinning) return;
    const spin = Animated.loop(
      Animated.timing(turn, {
        toValue: 1,
        duration: 1400,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    spin.start();
    return () => spin.stop();
  }, [isSpinning, turn]);
  return turn.interpolate({ inputRange: [0, 1], outputRange: ['-90deg', '270deg'] });
}
