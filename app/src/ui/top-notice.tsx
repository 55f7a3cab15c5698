import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from './tokens.ts';

/** Floats a notice at the top of whatever screen is open. */
export function TopNotice({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.notice, { top: top + space.sm }]}>{children}</View>;
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: space.sm,
  },
});
