import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useText } from '../text/language.tsx';
import { Button } from './button.tsx';
import { IconTile, type Glyph } from './icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { space, type Tone } from './tokens.ts';
import { uiText } from './ui-text.ts';

interface EmptyStateProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  message?: string;
  /** What to do next. */
  action?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.centred}
    >
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.words}>
        <Text variant="heading" heading={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action}
    </ScrollView>
  );
}

export function LoadingState(): ReactNode {
  const text = useText(uiText);
  const { colors } = useTheme();
  return (
    <View style={styles.centred}>
      <ActivityIndicator aria-label={text.loading} size="large" color={colors.accent} />
    </View>
  );
}

export function FailedState({
  message,
  onRetry,
}: {
  message?: string;
  onRetry: () => unknown;
}): ReactNode {
  const text = useText(uiText);
  return (
    <EmptyState
      icon={CloudOff}
      tone="warn"
      title={text.failed}
      message={message ?? text.failedHint}
      action={
        <Button
          label={text.tryAgain}
          variant="secondary"
          size="compact"
          onPress={() => void onRetry()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  words: { maxWidth: 320 },
});
