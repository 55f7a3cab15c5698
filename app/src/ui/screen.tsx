import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, type Back } from './back-button.tsx';
import { useDocumentTitle } from './document-title';
import { Column, Row } from './layout.tsx';
import { ScrollArea } from './scroll-area.tsx';
import { FontScaleLimit, Text } from './text.tsx';
import { useBreakpoints, useTheme } from './theme.ts';
import { maxFontScales, radius, space } from './tokens.ts';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  back?: Back;
  /** Controls at the end of the title's row. */
  actions?: ReactNode;
}

interface ScreenProps extends ScreenHeaderProps {
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** Turn off for content that scrolls by itself, which then runs from edge to edge. */
  scroll?: boolean;
  /** A tab bar below already keeps clear of the home bar. */
  aboveTabs?: boolean;
  maxWidth?: number;
  children: ReactNode;
}

/** One column under a title. In a large window the column is a card, as tall as its content. */
export function Screen({
  footer,
  scroll = true,
  aboveTabs,
  maxWidth = 600,
  children,
  ...header
}: ScreenProps): ReactNode {
  useDocumentTitle(header.title);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCard = useBreakpoints().formFactor === 'large';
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
      style={{ flex: 1, backgroundColor: isCard ? colors.bg : colors.surface }}
    >
      <Column fill align="center" style={safeArea}>
        <Column
          style={[
            { width: '100%', maxWidth, backgroundColor: colors.surface, borderColor: colors.line },
            isCard && styles.card,
            isCard && scroll ? styles.contentHeight : styles.fullHeight,
          ]}
        >
          {header.title || header.back ? <ScreenHeader {...header} /> : null}
          {scroll ? (
            <ScrollArea hasFooter={Boolean(footer)} contentContainerStyle={styles.content}>
              {children}
            </ScrollArea>
          ) : (
            <Column fill>{children}</Column>
          )}
          {footer ? (
            <View style={styles.footer}>
              <FontScaleLimit value={maxFontScales.pinned}>{footer}</FontScaleLimit>
            </View>
          ) : null}
        </Column>
      </Column>
    </KeyboardAvoidingView>
  );
}

function ScreenHeader({ title, subtitle, back, actions }: ScreenHeaderProps): ReactNode {
  return (
    <FontScaleLimit value={maxFontScales.pinned}>
      <Row gap="md" style={styles.header}>
        {back ? <BackButton back={back} /> : null}
        <Row fill wrap>
          <Column style={styles.titles}>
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
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: space.xl, padding: space.sm, borderWidth: 1, borderRadius: radius.sheet },
  contentHeight: { flexShrink: 1, minHeight: 400 },
  fullHeight: { flex: 1 },
  // With large text, the actions wrap under the titles.
  titles: { flexGrow: 1, flexBasis: 140 },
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
