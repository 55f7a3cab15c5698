import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSync } from '../../sync/context.ts';
import { useIsReconnecting } from '../../sync/use-connection.ts';
import { useNow } from '../../sync/use-now.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { MIN_TARGET, radius, space, tones } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useShift } from '../shift/context.ts';
import { whyUnseen } from '../shift/why-unseen.ts';
import { homeText } from './text.ts';

interface OnlineSwitchProps {
  isOnline: boolean;
  breakStartedAt: string | null;
  isBusy: boolean;
  isBlocked: boolean;
  onPress: () => void;
}

/** The whole card is the switch, for a thumb in a glove. */
export function OnlineSwitch({
  isOnline,
  breakStartedAt,
  isBusy,
  isBlocked,
  onPress,
}: OnlineSwitchProps): ReactNode {
  const text = useText(homeText);
  const { colors } = useTheme();
  const format = useFormat();
  const isUnseen = whyUnseen(useSync(), useShift(), useNow()) !== null;
  const isReconnecting = useIsReconnecting();
  const canGetRequests = !breakStartedAt && !isUnseen && !isReconnecting;
  const { color: onlineColor, ground } = tones[canGetRequests ? 'ok' : 'warn'];
  const onlineTitle = breakStartedAt ? text.onBreak : text.online;
  const offlineHint = isBlocked ? text.blocked : isBusy ? text.goingOnline : text.goOnlineHint;

  function getOnlineHint(): string {
    if (breakStartedAt) return text.breakHint(format.time(breakStartedAt));
    if (isUnseen) return text.noPosition;
    return isReconnecting ? text.noConnection : text.waiting;
  }

  return (
    <Touchable
      role="switch"
      aria-label={text.online}
      aria-checked={isOnline}
      aria-busy={isBusy}
      disabled={isBusy || isBlocked}
      style={[styles.card, { backgroundColor: isOnline ? colors[ground] : colors.bg }]}
      onPress={onPress}
    >
      <Column fill>
        <Text variant="title" color={isOnline ? onlineColor : 'ink'}>
          {isOnline ? onlineTitle : text.offline}
        </Text>
        <Text variant="secondary" color={isOnline ? 'ink' : 'muted'}>
          {isOnline ? getOnlineHint() : offlineHint}
        </Text>
      </Column>
      <Column
        align={isOnline ? 'flex-end' : 'flex-start'}
        style={[
          styles.track,
          { backgroundColor: colors[isOnline ? onlineColor : isBlocked ? 'line' : 'outline'] },
        ]}
      >
        <Column
          align="center"
          justify="center"
          style={[styles.thumb, { backgroundColor: colors.surface }]}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.ok} />
          ) : (
            <Icon icon={Power} color={isOnline ? onlineColor : isBlocked ? 'outline' : 'ink'} />
          )}
        </Column>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    paddingLeft: space.gutter,
    borderRadius: radius.card,
  },
  track: { width: 2 * MIN_TARGET, padding: space.xs, borderRadius: radius.full },
  thumb: { width: MIN_TARGET, height: MIN_TARGET, borderRadius: radius.full },
});
