import { boardRoutes } from '@resort-taxi/domain/contract/board.ts';
import { supportRoutes } from '@resort-taxi/domain/contract/support.ts';
import { Slot, useRouter } from 'expo-router';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDevice } from '../../device/context.ts';
import { useRead } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Announcer } from '../../ui/announcer.tsx';
import { Column } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { useBreakpoints, useTheme } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { isUntakenEmergency, useAttentionSounds } from '../board/attention/use-attention-sounds.ts';
import { ConsoleBanners } from './console-banners.tsx';
import { Sidebar } from './sidebar.tsx';
import { shellText } from './text.ts';
import { TopBar } from './top-bar.tsx';
import { useChimeOnIncrease } from './use-chime-on-increase.ts';
import { useIsSoundBlocked } from './use-is-sound-blocked.ts';
import { useShortcuts } from './use-shortcuts.ts';
import { useUnloadWarning } from './use-unload-warning.ts';

const EXPANDED_SIDEBAR_MIN_WIDTH = 1240;
/** Polling updates the cab positions in attention items, and recovers from a failed read. */
const ATTENTION_REFRESH_MS = 15_000;

export function AgentLayout(): ReactNode {
  const text = useText(shellText);
  const { colors } = useTheme();
  const { isWide } = useBreakpoints();
  const { width } = useWindowDimensions();
  const router = useRouter();
  const { notifications } = useDevice();
  const isSoundBlocked = useIsSoundBlocked();
  const { data: attention } = useRead(
    boardRoutes.listAttention,
    {},
    { refetchInterval: ATTENTION_REFRESH_MS },
  );
  const { data: unanswered } = useRead(supportRoutes.unanswered, {});
  const counts = { board: attention?.totalCount ?? 0, support: unanswered?.threadCount ?? 0 };
  useAttentionSounds(attention?.items);
  useChimeOnIncrease(unanswered?.lastMessageNumber);
  useShortcuts();
  useUnloadWarning();
  // For emergency alerts. Like sound, a browser's permission prompt needs user activation.
  useEffect(() => {
    if (!isSoundBlocked) void notifications.askPermission();
  }, [notifications, isSoundBlocked]);

  const Navigation = isWide ? Sidebar : TopBar;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.surface }}>
      <SafeAreaView style={{ flex: 1, flexDirection: isWide ? 'row' : 'column' }}>
        <Navigation
          counts={counts}
          isCollapsed={width < EXPANDED_SIDEBAR_MIN_WIDTH}
          onNavigate={(href) => router.navigate(href)}
        />
        <Column fill style={{ backgroundColor: colors.bg }}>
          <ConsoleBanners emergency={attention?.items.findLast(isUntakenEmergency)} />
          <Slot />
          {isSoundBlocked && (
            <View role="status" style={isWide ? styles.wideSoundHint : styles.phoneSoundHint}>
              <Pill size="small" tone="warn" icon={VolumeX} label={text.soundBlocked} />
            </View>
          )}
          <Announcer message={text.waiting(text.sections.board, counts.board)} />
        </Column>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  wideSoundHint: { position: 'absolute', top: -2, alignSelf: 'center', pointerEvents: 'none' },
  // A phone's page header has no top margin for the hint to float in.
  phoneSoundHint: { alignSelf: 'center', padding: space.xs },
});
