import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from './theme.ts';
import { space } from './tokens.ts';

export interface FlowProps extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...rest }: FlowProps): ReactNode {
  const flow = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View style={[flow, fill && { flex: 1 }, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: FlowProps & { wrap?: boolean }): ReactNode {
  const flow: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap="sm" align="center" style={[flow, style]} {...rest} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
