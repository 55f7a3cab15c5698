import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapProps } from './map-props.ts';

export function TaxiMap({ label, style = StyleSheet.absoluteFill }: MapProps): ReactNode {
  return <View role="region" aria-label={label} style={style} />;
}
