import { useAppFonts } from '../../../app/src/ui/fonts';
import { Column, Row } from '@resort-taxi/app/ui/layout.tsx';
import { Logo } from '@resort-taxi/app/ui/logo.tsx';
import { Text } from '@resort-taxi/app/ui/text.tsx';
import { useBreakpoints, useTheme } from '@resort-taxi/app/ui/theme.ts';
import { space } from '@resort-taxi/app/ui/tokens.ts';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { DeviceFrame } from './device-frame.tsx';
import { PaneControls } from './pane-controls.tsx';
import { panes } from './panes.ts';

const SIDEBAR_WIDTH = 340;

export function SideBySidePage(): ReactNode {
  const { colors } = useTheme();
  const { isWide } = useBreakpoints();
  const availableWidth = useWindowDimensions().width - (isWide ? SIDEBAR_WIDTH : 0) - 2 * space.xl;
  if (!useAppFonts()) return null;
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: colors.bg }}
      contentContainerStyle={[styles.page, isWide && styles.widePage]}
    >
      <Column
        gap="lg"
        style={[styles.section, { backgroundColor: colors.surface }, isWide && styles.sidebar]}
      >
        <Logo />
        <Column gap="xs">
          <Text variant="title" heading={1}>
            Take a ride
          </Text>
          <Text variant="secondary" color="muted">
            Each frame is the real app. Payments, messages and location are stand-ins.
          </Text>
        </Column>
        {panes.map((pane) => (
          <PaneControls key={pane.role} {...pane} />
        ))}
      </Column>
      <Row wrap fill={isWide} gap="xl" justify="space-evenly" style={styles.section}>
        {panes.map((pane) => (
          <DeviceFrame key={pane.role} pane={pane} availableWidth={availableWidth} />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  widePage: { flexDirection: 'row' },
  section: { padding: space.xl, alignContent: 'center' },
  sidebar: { width: SIDEBAR_WIDTH },
});
