import { Slot, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout.tsx';
import { useBreakpoints, useTheme } from '../../ui/theme.ts';
import { Sidebar } from './sidebar.tsx';
import { TopBar } from './top-bar.tsx';
import { useShortcuts } from './use-shortcuts.ts';

export function AgentLayout(): ReactNode {
  const { colors } = useTheme();
  const { isWide, isDesktop } = useBreakpoints();
  const router = useRouter();
  const Navigation = isWide ? Sidebar : TopBar;
  useShortcuts();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.surface }}>
      <SafeAreaView style={{ flex: 1, flexDirection: isWide ? 'row' : 'column' }}>
        <Navigation
          counts={{}}
          isCollapsed={!isDesktop}
          onNavigate={(href) => router.navigate(href)}
        />
        <Column fill style={{ backgroundColor: colors.bg }}>
          <Slot />
        </Column>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
