import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, type Back } from './back-button.tsx';
import { useDocumentTitle } from './document-title';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { space } from './tokens.ts';

interface ScreenProps {
  title?: string;
  subtitle?: string;
  back?: Back;
  /** Controls at the end of the title's row. */
  actions?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** Turn off for content that scrolls by itself, which then runs from edge to edge. */
  scroll?: boolean;
  /** A tab bar below already keeps clear of the home bar. */
  aboveTabs?: boolean;
  maxWidth?: number;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  footer,
  scroll = true,
  aboveTabs,
  maxWidth = 560,
  children,
}: ScreenProps): ReactNode {
  useDocumentTitle(title);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const column = { width: '100%', maxWidth, alignSelf: 'center' } as const;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.surface }}
    >
      <Column fill style={safeArea}>
        {title || back ? (
          <Row gap="md" style={[column, styles.header]}>
            {back ? <BackButton back={back} /> : null}
            <Column fill>
              {title ? (
                <Text variant={back ? 'heading' : 'title'} heading={1}>
                  {title}
                </Text>
              ) : null}
              {subtitle ? (
                <Text variant="secondary" color="muted">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            {actions}
          </Row>
        ) : null}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <Column fill style={column}>
            {children}
          </Column>
        )}
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.sm },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
});
