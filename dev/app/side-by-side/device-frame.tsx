import { useTheme } from '@resort-taxi/app/ui/theme.ts';
import { radius, space } from '@resort-taxi/app/ui/tokens.ts';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Pane } from './panes.ts';

const BORDER_WIDTH = 8;
const MIN_SCALE = 0.7;
const screens = {
  phone: { width: 390, height: 800, cornerRadius: radius.sheet },
  desktop: { width: 1280, height: 800, cornerRadius: radius.plate },
};

/** The app at a device's true size, shrunk where the window is too small for it. */
export function DeviceFrame({
  pane,
  availableWidth,
}: {
  pane: Pane;
  availableWidth: number;
}): ReactNode {
  const { colors, raised, scheme } = useTheme();
  const window = useWindowDimensions();
  const { width, height, cornerRadius } = screens[pane.device];
  const scaleForHeight = (window.height - 2 * (BORDER_WIDTH + space.xl)) / height;
  const scale = Math.min(
    1,
    Math.max(scaleForHeight, MIN_SCALE),
    (availableWidth - 2 * BORDER_WIDTH) / width,
  );
  return (
    <View
      style={{
        ...raised,
        width: width * scale + 2 * BORDER_WIDTH,
        height: height * scale + 2 * BORDER_WIDTH,
        borderWidth: BORDER_WIDTH,
        borderRadius: cornerRadius * scale + BORDER_WIDTH,
        borderColor: scheme === 'dark' ? colors.outline : colors.ink,
        backgroundColor: colors.surface,
        overflow: 'hidden',
      }}
    >
      <iframe
        name={pane.role}
        title={pane.title}
        src="/"
        style={{ position: 'absolute', width, height, border: 0, scale, transformOrigin: '0 0' }}
      />
    </View>
  );
}
