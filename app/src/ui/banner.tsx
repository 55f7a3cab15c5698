import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAnnouncement } from './announcement.ts';
import { Icon, type Glyph } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { radius, space, tones, type Tone } from './tokens.ts';

/** The action moves to a line of its own rather than squeeze the icon and text below this width. */
const MIN_CONTENT_WIDTH = 170;

interface BannerProps {
  title: string;
  message?: string;
  tone?: Exclude<Tone, 'solid'>;
  icon?: Glyph;
  action?: ReactNode;
}

/** News that stays on screen for as long as it is true. Screen readers say it at once. */
export function Banner({
  title,
  message,
  tone = 'warn',
  icon = CircleAlert,
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { color, ground } = tones[tone];
  const { fontScale } = useWindowDimensions();
  useAnnouncement(title);
  return (
    <Row
      role="alert"
      wrap
      gap="md"
      justify="flex-end"
      style={[styles.banner, { backgroundColor: colors[ground], borderColor: colors[color] }]}
    >
      <Row gap="md" style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        <Icon icon={icon} color={color} />
        <Column fill>
          <Text weight={700} color={color}>
            {title}
          </Text>
          {message ? <Text variant="secondary">{message}</Text> : null}
        </Column>
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.card,
    borderWidth: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  content: { flexGrow: 1, flexShrink: 1 },
});
