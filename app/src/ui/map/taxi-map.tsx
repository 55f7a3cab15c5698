import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme.ts';
import type { Size } from './camera.ts';
import { FramedMap } from './framed-map.tsx';
import type { MapProps } from './map-props.ts';

/** The map of every screen: the platform's own on phones, MapLibre in a browser. */
export function TaxiMap({ style = StyleSheet.absoluteFill, ...props }: MapProps): ReactNode {
  const { map } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={[{ overflow: 'hidden', backgroundColor: map.land }, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen hidden behind another measures zero in a browser.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {size && <FramedMap size={size} {...props} />}
    </View>
  );
}
