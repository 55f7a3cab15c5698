import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { radius } from './tokens.ts';

interface AvatarProps {
  name: string;
  photo?: ImageSource;
  size?: number;
}

/** The initials show until the photo has loaded, and stay if it can't. */
export function Avatar({ name, photo, size = 56 }: AvatarProps): ReactNode {
  const { colors, scheme } = useTheme();
  const isDark = scheme === 'dark';
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radius.full,
        overflow: 'hidden',
        backgroundColor: isDark ? colors.accentSoft : colors.ink,
      }}
    >
      <Text
        variant={size < 48 ? 'secondary' : 'heading'}
        weight={700}
        color={isDark ? 'accent' : 'surface'}
        allowFontScaling={false}
      >
        {initials}
      </Text>
      {photo && (
        <Image
          source={photo}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
}
