import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../sync/use-session.ts';
import { useText } from '../../text/language.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { radius, space } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { CountBadge } from '../parts/count-badge.tsx';
import { getSectionHref, sections, type SectionCounts } from './sections.ts';
import { shellText } from './text.ts';

export interface NavigationProps {
  counts: SectionCounts;
  /** A narrow rail, with each label under its icon. */
  isCollapsed?: boolean;
  onNavigate: (href: string) => void;
}

export function SectionLinks({ counts, isCollapsed, onNavigate }: NavigationProps): ReactNode {
  const text = useText(shellText);
  const { colors } = useTheme();
  const { isManager } = useMe();
  const currentHref = getSectionHref(usePathname());
  const visibleSections = sections.filter(({ isForManagers }) => isManager || !isForManagers);
  return (
    <Column gap="xs">
      {visibleSections.map(({ name, href, icon }) => {
        const isCurrent = href === currentHref;
        const label = text.sections[name];
        const count = counts[name] ?? 0;
        return (
          <Touchable
            key={name}
            role="link"
            aria-label={count > 0 ? text.waiting(label, count) : label}
            aria-current={isCurrent ? 'page' : undefined}
            onPress={() => onNavigate(href)}
            style={[
              styles.link,
              isCollapsed && styles.railLink,
              isCurrent && { backgroundColor: colors.accentSoft },
            ]}
          >
            <Icon icon={icon} size={20} color={isCurrent ? 'accent' : 'muted'} />
            <Text
              variant={isCollapsed ? 'caption' : 'secondary'}
              weight={600}
              color={isCurrent ? 'accent' : 'ink'}
              numberOfLines={isCollapsed ? 1 : undefined}
              style={isCollapsed && styles.railLabel}
            >
              {label}
            </Text>
            {count > 0 && (
              <View style={isCollapsed ? styles.cornerBadge : styles.trailingBadge}>
                <CountBadge count={count} color={name === 'board' ? 'danger' : 'accent'} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 44,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
  railLink: { flexDirection: 'column', gap: 2, paddingHorizontal: 0, paddingVertical: space.xs },
  railLabel: { maxWidth: '100%', fontSize: 11 },
  trailingBadge: { marginLeft: 'auto' },
  cornerBadge: { position: 'absolute', top: -space.xs, right: 2 },
});
