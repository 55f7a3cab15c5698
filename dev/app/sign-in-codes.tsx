import type { Api } from '@resort-taxi/app/sync/api.ts';
import { useSync } from '@resort-taxi/app/sync/context.ts';
import { carryOn } from '@resort-taxi/app/sync/errors.ts';
import { createListeners } from '@resort-taxi/app/sync/listeners.ts';
import { useText } from '@resort-taxi/app/text/language.tsx';
import { Card } from '@resort-taxi/app/ui/card.tsx';
import { IconButton } from '@resort-taxi/app/ui/icon-button.tsx';
import { IconTile } from '@resort-taxi/app/ui/icon.tsx';
import { Column, Row } from '@resort-taxi/app/ui/layout.tsx';
import { Text } from '@resort-taxi/app/ui/text.tsx';
import { space } from '@resort-taxi/app/ui/tokens.ts';
import { CODE_DIGITS } from '@resort-taxi/domain/contract/accounts.ts';
import Inbox from 'lucide-react-native/icons/inbox';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { devRoutes } from '../contract.ts';
import { standInText } from './text.ts';

const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_DIGITS}}\\b`);

interface SentCode {
  contact: string;
  code: string;
}

export async function fetchLatestCode(contact: string, api: Api): Promise<SentCode> {
  const { items } = await api.call(devRoutes.messages, { query: { to: contact } });
  const code = items.map(({ text }) => CODE_PATTERN.exec(text)?.[0]).findLast(Boolean);
  if (!code) throw new Error(`No code was sent to ${contact}`);
  return { contact, code };
}

/** Returns a `fetch` that detects sign-in code requests, and a `Notice` that displays the code. */
export function createCodeInbox(): { fetch: typeof fetch; Notice: ComponentType } {
  const codeRequests = createListeners<[contact: string]>();
  return {
    async fetch(url, request) {
      const response = await fetch(url, request);
      if (response.ok && response.url.endsWith('/code') && typeof request?.body === 'string') {
        const body = JSON.parse(request.body) as { contact?: string; phone?: string };
        codeRequests.tell(body.contact ?? body.phone ?? '');
      }
      return response;
    },
    Notice: function LatestCode() {
      const { api, session } = useSync();
      const [sent, setSent] = useState<SentCode | null>(null);
      useEffect(
        () =>
          codeRequests.add((contact) => void fetchLatestCode(contact, api).then(setSent, carryOn)),
        [api],
      );
      useEffect(() => session.state.subscribe(() => setSent(null)), [session]);
      return sent && <CodeNotice {...sent} onDismiss={() => setSent(null)} />;
    },
  };
}

function CodeNotice({ contact, code, onDismiss }: SentCode & { onDismiss: () => void }): ReactNode {
  const text = useText(standInText);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.region, { top: top + space.sm }]}>
      <Card variant="floating" role="status" style={styles.card}>
        <Row gap="md">
          <IconTile icon={Inbox} tone="accent" />
          <Column fill>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {text.codeSentTo(contact)}
            </Text>
            <Text variant="heading" tabular selectable>
              {code}
            </Text>
          </Column>
          <IconButton icon={X} label={text.dismiss} color="muted" onPress={onDismiss} />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: { width: '100%', maxWidth: 420, padding: space.sm },
});
