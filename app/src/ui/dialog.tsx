import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useText } from '../text/language.tsx';
import { IconButton } from './icon-button.tsx';
import { Column, Row } from './layout.tsx';
import { Modal } from './modal.tsx';
import { FontScaleLimit, Text } from './text.tsx';
import { useBreakpoints, useTheme } from './theme.ts';
import { maxFontScales, radius, space } from './tokens.ts';
import { uiText } from './ui-text.ts';
import { useIsModalVisible } from './use-is-modal-visible.ts';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Buttons, the main one first. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** Changes each time a dialog closes and exposes the controls under it. */
export const useClosedDialogCount = create(() => 0);

/** Open while it is rendered. A tap outside does not close it, so nothing typed is lost. */
export function Dialog({ title, message, onClose, actions, children }: DialogProps): ReactNode {
  const text = useText(uiText);
  const { colors, raised } = useTheme();
  const { isWide } = useBreakpoints();
  const insets = useSafeAreaInsets();
  const isVisible = useIsModalVisible();
  useEffect(() => () => useClosedDialogCount.setState((count) => count + 1), []);
  const margins = { marginTop: insets.top + space.sm, marginBottom: insets.bottom + space.sm };
  return (
    <Modal visible={isVisible} transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, justifyContent: isWide ? 'center' : 'flex-end' },
        ]}
      >
        <View style={[styles.dialog, raised, margins, { backgroundColor: colors.surface }]}>
          <Row justify="space-between" style={styles.header}>
            <Text
              variant="heading"
              heading={2}
              maxFontSizeMultiplier={maxFontScales.pinned}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon={X} label={text.close} color="muted" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {/* A dialog opened from a footer must not inherit the footer's limit. */}
            <FontScaleLimit value={maxFontScales.content}>
              {message ? <Text color="muted">{message}</Text> : null}
              {children}
              {actions ? <Column gap="sm">{actions}</Column> : null}
            </FontScaleLimit>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', paddingHorizontal: space.sm },
  dialog: { width: '100%', maxWidth: 460, flexShrink: 1, borderRadius: radius.sheet },
  header: { paddingLeft: space.gutter, paddingRight: space.sm, paddingTop: space.md },
  title: { paddingVertical: space.sm },
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.xs },
});
