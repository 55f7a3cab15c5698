import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/tokens.ts';

interface PanelProps {
  title?: string;
  /** Rendered after the title. */
  count?: number;
  actions?: ReactNode;
  footer?: ReactNode;
  /** Removes the content padding, for a table or a map. */
  flush?: boolean;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Panel({
  title,
  count,
  actions,
  footer,
  flush,
  fill,
  style,
  children,
}: PanelProps): ReactNode {
  const hasHeader = Boolean(title) || Boolean(actions);
  return (
    <Card variant="outlined" fill={fill} style={[styles.panel, style]}>
      {hasHeader && (
        <Row wrap justify="space-between" style={styles.bar}>
          {title ? (
            <Row style={styles.title}>
              <Text variant="row" weight={700} heading={2}>
                {title}
              </Text>
              {count !== undefined && <Text color="muted">{count}</Text>}
            </Row>
          ) : null}
          {actions}
        </Row>
      )}
      <Column fill={fill} style={!flush && [styles.content, hasHeader && { paddingTop: 0 }]}>
        {children}
      </Column>
      {footer ? (
        <>
          <Divider />
          <Row wrap justify="space-between" style={styles.bar}>
            {footer}
          </Row>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0, overflow: 'hidden' },
  bar: {
    minHeight: 54,
    alignContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: { flexShrink: 1 },
  content: { padding: space.lg, gap: space.md },
});
