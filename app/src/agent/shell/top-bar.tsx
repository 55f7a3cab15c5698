import Menu from 'lucide-react-native/icons/menu';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../text/language.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Divider, Row } from '../../ui/layout.tsx';
import { Logo } from '../../ui/logo.tsx';
import { useTheme } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { CountBadge } from '../parts/count-badge.tsx';
import { AccountLink } from './account-link.tsx';
import { SectionLinks, type NavigationProps } from './section-links.tsx';
import { shellText } from './text.ts';

/** Replaces the sidebar on a phone. */
export function TopBar({ counts, onNavigate }: NavigationProps): ReactNode {
  const text = useText(shellText);
  const { colors } = useTheme();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const totalCount = Object.values(counts).reduce((total, count) => total + count, 0);
  const closeAndNavigate = (href: string): void => {
    setMenuOpen(false);
    onNavigate(href);
  };
  return (
    <Row
      role="navigation"
      aria-label={text.navigation}
      justify="space-between"
      style={[styles.bar, { borderColor: colors.line }]}
    >
      <Logo />
      <Row gap="xs">
        {totalCount > 0 && <CountBadge count={totalCount} />}
        <IconButton
          icon={Menu}
          label={totalCount > 0 ? text.waiting(text.menu, totalCount) : text.menu}
          onPress={() => setMenuOpen(true)}
        />
      </Row>
      {isMenuOpen && (
        <Dialog title={text.menu} onClose={() => setMenuOpen(false)}>
          <SectionLinks counts={counts} onNavigate={closeAndNavigate} />
          <Divider />
          <AccountLink onNavigate={closeAndNavigate} />
        </Dialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, paddingLeft: space.md, padding: space.xs },
});
