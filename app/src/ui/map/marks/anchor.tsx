import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

/** A spot with no size. What is drawn for a position is laid out around it. */
export function Anchor({
  x = 0,
  y = 0,
  zIndex,
  children,
}: {
  x?: number;
  y?: number;
  zIndex?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={{ position: 'absolute', left: x, top: y, zIndex, pointerEvents: 'none' }}>
      {children}
    </View>
  );
}

/** Centres a square on its anchor. */
export function centred(
  size: number,
): Pick<ViewStyle, 'position'> & Record<'left' | 'top' | 'width' | 'height', number> {
  return { position: 'absolute', left: -size / 2, top: -size / 2, width: size, height: size };
}
