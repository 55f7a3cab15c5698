import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button.tsx';
import { Column } from './layout.tsx';
import { useBreakpoints } from './theme.ts';

interface DialogButtonsProps {
  primary: ButtonProps;
  secondary: ButtonProps;
}

/** A dialog's two buttons: stacked on a phone, and in one row on a wider screen. */
export function DialogButtons({ primary, secondary }: DialogButtonsProps): ReactNode {
  const { isWide } = useBreakpoints();
  const size = isWide ? 'desktop' : 'compact';
  return (
    <Column gap="sm" style={isWide && styles.row}>
      <Button size={size} {...primary} />
      <Button size={size} variant="secondary" {...secondary} />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row-reverse', flexWrap: 'wrap' } });
