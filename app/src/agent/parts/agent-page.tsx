import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { BackButton, type Back } from '../../ui/back-button.tsx';
import { useDocumentTitle } from '../../ui/document-title';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';

const SHORT_WINDOW_HEIGHT = 600;
/** In a short window, the page scrolls rather than shrink its list below this. */
const MIN_LIST_HEIGHT = 380;

interface AgentPageProps {
  title: string;
  /** Rendered beside the title, such as a status pill. */
  badge?: ReactNode;
  subtitle?: string;
  back?: Back;
  /** Controls at the end of the header. They wrap below the title on a narrow screen. */
  actions?: ReactNode;
  /** Set to false when a child scrolls by itself, such as a DataTable in a `fill` Panel. */
  scroll?: boolean;
  /** Limits the content width, for forms. */
  maxWidth?: number;
  children: ReactNode;
}

/** A console page. The shell around it handles the safe area and the keyboard. */
export function AgentPage({
  title,
  badge,
  subtitle,
  back,
  actions,
  scroll = true,
  maxWidth,
  children,
}: AgentPageProps): ReactNode {
  useDocumentTitle(title);
  const { isWide } = useBreakpoints();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height < SHORT_WINDOW_HEIGHT * fontScale;
  const gutter = { paddingHorizontal: isWide ? space.xl : space.md };
  const contentStyle = [styles.content, gutter, { maxWidth }];
  return (
    <Column role="main" fill>
      <Row wrap gap="md" justify="space-between" style={[styles.header, gutter]}>
        <Row wrap style={styles.titleGroup}>
          {back ? <BackButton back={back} /> : null}
          <Text variant={isWide ? 'title' : 'heading'} heading={1}>
            {title}
          </Text>
          {badge}
          {subtitle ? (
            <Text variant="secondary" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Row>
        {actions ? (
          <Row wrap style={styles.titleGroup}>
            {actions}
          </Row>
        ) : null}
      </Row>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={{
            flexGrow: 1,
            minHeight: isShort ? MIN_LIST_HEIGHT * fontScale : 0,
          }}
        >
          <Column style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Column>
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 84,
    alignContent: 'center',
    paddingTop: space.gutter,
    paddingBottom: space.lg,
  },
  titleGroup: { flexShrink: 1, columnGap: space.md },
  content: { flexGrow: 1, gap: space.lg, paddingBottom: space.gutter },
});
