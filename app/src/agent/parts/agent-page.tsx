import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDocumentTitle } from '../../ui/document-title';
import { Column } from '../../ui/layout.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { PageHeader, type PageHeaderProps } from './page-header.tsx';

const SHORT_WINDOW_HEIGHT = 600;
/** In a short window, the page scrolls rather than shrink its list below this. */
const MIN_LIST_HEIGHT = 380;

interface AgentPageProps extends PageHeaderProps {
  /**
   * Set to false when a child scrolls by itself, such as a DataTable in a `fill` Panel. Changing it
   * does not remount `children`.
   */
  scroll?: boolean;
  /** Limits the content width, for forms. */
  maxWidth?: number;
  children: ReactNode;
}

/** A console page. The shell around it handles the safe area and the keyboard. */
export function AgentPage({
  scroll = true,
  maxWidth,
  children,
  ...header
}: AgentPageProps): ReactNode {
  useDocumentTitle(header.title);
  const { isWide } = useBreakpoints();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height < SHORT_WINDOW_HEIGHT * fontScale;
  const minHeight = isShort && !scroll ? MIN_LIST_HEIGHT * fontScale : 0;
  return (
    <Column role="main" fill>
      <View style={{ maxWidth }}>
        <PageHeader {...header} />
      </View>
      <ScrollView
        tabIndex={scroll ? 0 : undefined}
        bounces={scroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, minHeight }}
      >
        <Column
          gap="lg"
          style={[
            styles.content,
            !scroll && StyleSheet.absoluteFill,
            { maxWidth, paddingHorizontal: isWide ? space.xl : space.md },
          ]}
        >
          {children}
        </Column>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The top padding keeps the first control's focus ring inside the scroll view.
  content: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.gutter },
});
