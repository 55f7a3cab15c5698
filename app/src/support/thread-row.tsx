import type { SupportCategory } from '@resort-taxi/domain/contract/support.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '../ui/icon.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Pill } from '../ui/pill.tsx';
import { Text } from '../ui/text.tsx';
import { useTheme } from '../ui/theme.ts';
import { space, type Tone } from '../ui/tokens.ts';
import { Touchable } from '../ui/touchable.tsx';
import { categoryStyles } from './categories.ts';

export interface ThreadRowContent {
  id: string;
  category: SupportCategory;
  title: string;
  status: { label: string; tone: Tone };
  preview: string;
  caption?: string;
  /** Emphasizes the preview of a message that is unread or unanswered. */
  isHighlighted?: boolean;
}

interface ThreadRowProps {
  content: ThreadRowContent;
  isSelected: boolean;
  onPress: () => void;
}

export function ThreadRow({ content, isSelected, onPress }: ThreadRowProps): ReactNode {
  const { colors } = useTheme();
  const { category, title, status, preview, caption, isHighlighted } = content;
  return (
    <Touchable
      style={[styles.row, isSelected && { backgroundColor: colors.accentSoft }]}
      onPress={onPress}
    >
      <IconTile {...categoryStyles[category]} />
      <Column fill gap="xs">
        <Row wrap justify="space-between" style={styles.titleRow}>
          <Text variant="row" numberOfLines={1}>
            {title}
          </Text>
          <Pill size="small" {...status} />
        </Row>
        <Text
          variant="secondary"
          weight={isHighlighted ? 600 : 500}
          color={isHighlighted ? 'ink' : 'muted'}
          numberOfLines={2}
        >
          {preview}
        </Text>
        {caption ? (
          <Text variant="caption" weight={500} color="muted">
            {caption}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  titleRow: { rowGap: space.xs },
});
