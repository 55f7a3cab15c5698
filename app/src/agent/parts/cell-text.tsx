import type { ReactNode } from 'react';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useHasLargeText } from '../../ui/theme.ts';
import type { ColorName } from '../../ui/tokens.ts';

interface CellTextProps {
  primary: string;
  secondary?: string | null;
  color?: ColorName;
  secondaryColor?: ColorName;
  align?: 'right';
}

/** A table cell of one or two lines, each truncated to the column width unless text is large. */
export function CellText({
  primary,
  secondary,
  color,
  secondaryColor = 'muted',
  align,
}: CellTextProps): ReactNode {
  const maxLineCount = useHasLargeText() ? undefined : 1;
  return (
    <Column style={{ maxWidth: '100%' }}>
      <Text
        variant="secondary"
        weight={600}
        color={color}
        align={align}
        tabular={align === 'right'}
        numberOfLines={maxLineCount}
      >
        {primary}
      </Text>
      {secondary ? (
        <Text
          variant="caption"
          weight={500}
          color={secondaryColor}
          align={align}
          numberOfLines={maxLineCount}
        >
          {secondary}
        </Text>
      ) : null}
    </Column>
  );
}
