import type { Stop } from '@resort-taxi/domain/service-area.ts';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useText } from '../text/language.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Text, textStyle } from '../ui/text.tsx';
import { useTheme } from '../ui/theme.ts';
import { space } from '../ui/tokens.ts';
import { uiText } from '../ui/ui-text.ts';
import { placesText } from './text.ts';

interface PlaceFieldProps {
  stop: Stop;
  value: string;
  /** The field that the results belong to. It takes the keyboard. */
  isActive: boolean;
  placeholder?: string;
  onActivate: (stop: Stop) => void;
  onChangeText: (stop: Stop, query: string) => void;
  onSubmit: () => void;
}

/** A search field for one end of a trip, made to stand in a StopsFrame. */
export function PlaceField({
  stop,
  value,
  isActive,
  placeholder,
  onActivate,
  onChangeText,
  onSubmit,
}: PlaceFieldProps): ReactNode {
  const text = useText(placesText);
  const label = useText(uiText)[stop];
  const { colors, scheme } = useTheme();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (isActive) input.current?.focus();
  }, [isActive]);

  const clear = (): void => {
    onChangeText(stop, '');
    input.current?.focus();
  };

  return (
    <Row fill>
      <Column fill>
        <Text
          aria-hidden
          variant="caption"
          color={isActive ? 'accent' : 'muted'}
          style={styles.label}
        >
          {label}
        </Text>
        <TextInput
          ref={input}
          aria-label={label}
          value={value}
          placeholder={placeholder ?? text.placeholder}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          autoComplete="off"
          autoCorrect={false}
          selectTextOnFocus
          enterKeyHint="search"
          submitBehavior="submit"
          maxFontSizeMultiplier={2}
          onFocus={() => !isActive && onActivate(stop)}
          onChangeText={(query) => onChangeText(stop, query)}
          onSubmitEditing={onSubmit}
          style={[textStyle('row', value ? 600 : 500), styles.input, { color: colors.ink }]}
        />
      </Column>
      {isActive && value ? (
        <IconButton
          icon={X}
          label={text.clear}
          color="muted"
          style={styles.clear}
          onPress={clear}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: space.sm },
  // The input reaches up over its label, so a tap anywhere on the row lands in it.
  input: {
    marginTop: -space.xl,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: { marginRight: -space.md },
});
