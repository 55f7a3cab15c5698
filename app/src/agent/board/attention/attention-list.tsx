import type { AttentionItem } from '@resort-taxi/domain/contract/board.ts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useText } from '../../../text/language.tsx';
import { Card } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useBreakpoints, useTheme } from '../../../ui/theme.ts';
import { space } from '../../../ui/tokens.ts';
import { ActionButton } from '../../parts/action-button.tsx';
import { CountBadge } from '../../parts/count-badge.tsx';
import { attentionText } from './text.ts';

const MAX_HEIGHT_RATIO = 0.36;

interface AttentionListProps {
  items: AttentionItem[];
  totalCount: number;
  renderItem: (item: AttentionItem) => ReactNode;
}

/** One row of the most urgent items, which expands to a scrolling list of all of them. */
export function AttentionList({ items, totalCount, renderItem }: AttentionListProps): ReactNode {
  const text = useText(attentionText);
  const { colors } = useTheme();
  const { isWide, isDesktop } = useBreakpoints();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const [isExpanded, setExpanded] = useState(false);
  const columnCount = isDesktop && items.length > 1 ? 2 : 1;
  return (
    <Card variant="outlined" style={[styles.card, isWide && { flexDirection: 'row' }]}>
      <View
        style={[
          styles.header,
          !isWide && styles.narrowHeader,
          { backgroundColor: colors.dangerSoft },
        ]}
      >
        <Row style={{ flexShrink: 1 }}>
          <Icon icon={TriangleAlert} color="danger" size={20} />
          <Text variant="secondary" weight={700} color="danger" heading={2}>
            {text.title}
          </Text>
          <CountBadge count={totalCount} color="danger" />
        </Row>
        {items.length > columnCount && (
          <ActionButton
            variant="link"
            label={isExpanded ? text.showFewer : text.showAll(items.length)}
            aria-expanded={isExpanded}
            style={isDesktop ? { minHeight: 28 } : isWide && { marginBottom: -space.md }}
            onPress={() => setExpanded(!isExpanded)}
          />
        )}
      </View>
      <ScrollView nestedScrollEnabled style={isWide && { flex: 1, maxHeight }}>
        <View role="list" aria-label={text.title} style={styles.list}>
          {(isExpanded ? items : items.slice(0, columnCount)).map((item, index) => (
            <View
              key={item.id}
              role="listitem"
              style={[
                styles.item,
                { width: `${100 / columnCount}%`, borderColor: colors.line },
                index % columnCount > 0 && { borderLeftWidth: 1 },
                index >= columnCount && { borderTopWidth: 1 },
              ]}
            >
              {renderItem(item)}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  header: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  narrowHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.sm,
    justifyContent: 'space-between',
  },
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  item: { minHeight: 72, justifyContent: 'center' },
});
