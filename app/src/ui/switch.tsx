import type { ReactNode } from 'react';
import { Switch as NativeSwitch, Platform } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { MIN_TARGET } from './tokens.ts';

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, hint, value, onChange, disabled }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={{ minHeight: MIN_TARGET }}>
      <Column fill>
        <Text weight={600}>{label}</Text>
        {hint ? (
          <Text variant="secondary" color="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <NativeSwitch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.accent }}
        {...(Platform.OS === 'web' && { activeThumbColor: colors.ink, style: { height: 28 } })}
      />
    </Row>
  );
}
