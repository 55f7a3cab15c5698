import type { SupportMessage } from '@resort-taxi/domain/contract/support.ts';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMe } from '../sync/use-session.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Column } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { useTheme } from '../ui/theme.ts';
import { radius, space, type ColorName } from '../ui/tokens.ts';
import { supportText } from './text.ts';
import type { UnsentMessage } from './use-unsent-messages.ts';

const bubbleColors = {
  received: { text: 'ink', background: 'bg', caption: 'muted' },
  sent: { text: 'onAccent', background: 'accent', caption: 'muted' },
  waiting: { text: 'ink', background: 'accentSoft', caption: 'warn' },
  refused: { text: 'ink', background: 'dangerSoft', caption: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

interface BubbleProps {
  variant: keyof typeof bubbleColors;
  text: string;
  caption: string;
}

function Bubble({ variant, text, caption }: BubbleProps): ReactNode {
  const colorNames = bubbleColors[variant];
  const backgroundColor = useTheme().colors[colorNames.background];
  return (
    <Column gap="xs" align={variant === 'received' ? 'flex-start' : 'flex-end'}>
      <View style={[styles.bubble, { backgroundColor }]}>
        <Text selectable color={colorNames.text}>
          {text}
        </Text>
      </View>
      <Text variant="caption" weight={500} color={colorNames.caption}>
        {caption}
      </Text>
    </Column>
  );
}

interface MessageListProps {
  messages: SupportMessage[];
  unsentMessages: UnsentMessage[];
  /** Scrolls with the messages, above the first one. */
  header?: ReactNode;
  /** A status line below the last message. */
  hint?: string;
}

/** A conversation that stays scrolled to its latest message, also when the keyboard opens. */
export function MessageList({
  messages,
  unsentMessages,
  header,
  hint,
}: MessageListProps): ReactNode {
  const text = useText(supportText);
  const format = useFormat();
  const isAgent = useMe().role === 'agent';
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollView.current?.scrollToEnd({ animated: false });

  /** A customer's own messages need no name. */
  function formatCaption({ authorName, at, isFromAgent }: SupportMessage): string {
    return isAgent || isFromAgent ? `${authorName} · ${format.dateTime(at)}` : format.dateTime(at);
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
    >
      {header}
      <Column role="log" aria-label={text.messages} aria-live="polite" gap="md">
        {messages.map((message) => (
          <Bubble
            key={message.id}
            variant={message.isFromAgent === isAgent ? 'sent' : 'received'}
            text={message.text}
            caption={formatCaption(message)}
          />
        ))}
        {unsentMessages.map(({ refusalMessage, ...message }) => (
          <Bubble
            key={message.id}
            variant={refusalMessage ? 'refused' : 'waiting'}
            text={message.text}
            caption={refusalMessage ? `${text.notSent} · ${refusalMessage}` : text.waiting}
          />
        ))}
      </Column>
      {hint ? (
        <Text variant="secondary" color="muted" align="center">
          {hint}
        </Text>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingVertical: space.md },
  bubble: {
    maxWidth: '85%',
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
