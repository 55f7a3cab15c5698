import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import History from 'lucide-react-native/icons/history';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { supportText } from '../support/text.ts';
import { useUnreadCount } from '../support/use-unread.ts';
import { useMe } from '../sync/use-session.ts';
import { useText } from '../text/language.tsx';
import { Icon } from '../ui/icon.tsx';
import { Text } from '../ui/text.tsx';
import { useTheme } from '../ui/theme.ts';
import { radius, space } from '../ui/tokens.ts';
import { Touchable } from '../ui/touchable.tsx';
import { accessTo } from './access.ts';
import { navigationText } from './text.ts';

const tabs = [
  { screen: 'ride', label: 'ride', icon: CarTaxiFront },
  { screen: 'history', label: 'history', icon: History },
  { screen: 'drive', label: 'drive', icon: CarTaxiFront },
  { screen: 'driver-trips', label: 'trips', icon: History },
  { screen: 'support', label: 'support', icon: MessageCircle },
  { screen: 'account', label: 'account', icon: UserRound },
] as const;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const text = useText(navigationText);
  const { colors } = useTheme();
  const { role } = useMe();
  const unreadCount = useUnreadCount();
  const unreadLabel = useText(supportText).unreadCount(unreadCount);
  const open = state.routes[state.index];
  const screenStyle = open && (descriptors[open.key]?.options.tabBarStyle as ViewStyle);
  const paint = { backgroundColor: colors.surface, borderColor: colors.line };
  return (
    <View
      role="navigation"
      aria-label={text.tabBar}
      style={[styles.bar, paint, { paddingBottom: insets.bottom }, screenStyle]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs
          .filter(({ screen }) => accessTo(screen).includes(role))
          .map(({ screen, label, icon }) => {
            const isOpen = open?.name === screen;
            const color = isOpen ? 'accent' : 'muted';
            const hasUnread = screen === 'support' && unreadCount > 0;
            return (
              <Touchable
                key={screen}
                role="tab"
                aria-label={hasUnread ? `${text[label]}, ${unreadLabel}` : undefined}
                aria-selected={isOpen}
                onPress={() => navigation.navigate(screen)}
                style={styles.tab}
              >
                <View
                  style={[
                    styles.pill,
                    { backgroundColor: colors[isOpen ? 'accentSoft' : 'surface'] },
                  ]}
                >
                  <Icon icon={icon} color={color} />
                  {hasUnread && <View style={[styles.dot, { backgroundColor: colors.danger }]} />}
                </View>
                <Text
                  variant="caption"
                  weight={isOpen ? 700 : 600}
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                >
                  {text[label]}
                </Text>
              </Touchable>
            );
          })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 560, paddingHorizontal: space.sm },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  pill: { borderRadius: radius.full, paddingHorizontal: space.gutter, paddingVertical: 5 },
  dot: {
    position: 'absolute',
    top: 2,
    right: 14,
    width: 10,
    height: 10,
    borderRadius: radius.full,
  },
});
