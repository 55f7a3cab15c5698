import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useText } from '../../text/language.tsx';
import { Divider } from '../../ui/layout.tsx';
import { Logo, LogoMark } from '../../ui/logo.tsx';
import { useTheme } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { AccountLink } from './account-link.tsx';
import { SectionLinks, type NavigationProps } from './section-links.tsx';
import { shellText } from './text.ts';

const EXPANDED_WIDTH = 208;
const COLLAPSED_WIDTH = 85;

export function Sidebar({ counts, isCollapsed, onNavigate }: NavigationProps): ReactNode {
  const text = useText(shellText);
  const { colors } = useTheme();
  return (
    <View
      role="navigation"
      aria-label={text.navigation}
      style={{
        width: isCollapsed ? COLLAPSED_WIDTH : EXPANDED_WIDTH,
        backgroundColor: colors.surface,
        borderColor: colors.line,
        borderRightWidth: 1,
      }}
    >
      <View style={[styles.logo, isCollapsed && styles.railLogo]}>
        {isCollapsed ? <LogoMark /> : <Logo />}
      </View>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <View style={[styles.links, isCollapsed && styles.railLinks]}>
          <SectionLinks counts={counts} isCollapsed={isCollapsed} onNavigate={onNavigate} />
        </View>
        {!isCollapsed && (
          <View aria-hidden>
            <Svg width="100%" height={84} viewBox="0 0 208 84" preserveAspectRatio="none">
              <Path d="M0 52 34 28 62 46 104 0 142 44 170 30 208 60V84H0Z" fill={colors.bg} />
              <Path d="M0 72 52 42 96 68 142 30 208 70V84H0Z" fill={colors.accentSoft} />
            </Svg>
          </View>
        )}
      </ScrollView>
      <Divider />
      <AccountLink isCollapsed={isCollapsed} onNavigate={onNavigate} />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { paddingLeft: 18, paddingTop: 28, paddingBottom: space.lg },
  railLogo: { alignItems: 'center', paddingLeft: 0 },
  scrollContent: { flexGrow: 1, justifyContent: 'space-between' },
  links: { padding: space.md },
  railLinks: { paddingHorizontal: space.xs },
});
