import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The space bar works checkboxes, radios and switches, but react-native-web gives it only to buttons. */
function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || !event.currentTarget.hasAttribute('aria-checked')) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** What every control is made of: a button that shows being hovered and pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && { opacity: 0.9 },
        pressed && { opacity: 0.65 },
      ]}
      {...(Platform.OS === 'web' && { onKeyDown: clickOnSpace })}
      {...rest}
    />
  );
}
