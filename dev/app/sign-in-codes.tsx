import type { Api } from '@resort-taxi/app/sync/api.ts';
import { useSync } from '@resort-taxi/app/sync/context.ts';
import { carryOn } from '@resort-taxi/app/sync/errors.ts';
import { createListeners } from '@resort-taxi/app/sync/listeners.ts';
import { useText } from '@resort-taxi/app/text/language.tsx';
import { Card } from '@resort-taxi/app/ui/card.tsx';
import { Text } from '@resort-taxi/app/ui/text.tsx';
import { space } from '@resort-taxi/app/ui/tokens.ts';
import { Touchable } from '@resort-taxi/app/ui/touchable.tsx';
import { CODE_DIGITS } from '@resort-taxi/domain/contract/accounts.ts';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { devRoutes } from '../contract.ts';
import { standInText } from './text.ts';

const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_DIGITS}}\\b`);

export async function fetchLatestCode(contact: string, api: Api): Promise<string> {
  const { items } = await api.call(devRoutes.messages, { query: { to: contact } });
  const code = items.map(({ text }) => CODE_PATTERN.exec(text)?.[0]).findLast(Boolean);
  if (!code) throw new Error(`No code was sent to ${contact}`);
  return code;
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
      const [code, setCode] = useState<string | null>(null);
      useEffect(
        () =>
          codeRequests.add((contact) => void fetchLatestCode(contact, api).then(setCode, carryOn)),
        [api],
      );
      useEffect(() => session.state.subscribe(() => setCode(null)), [session]);
      return code !== null && <CodeNotice code={code} onDismiss={() => setCode(null)} />;
    },
  };
}

/** Narrow enough to leave the screen's back button and title visible. A tap dismisses it. */
function CodeNotice({ code, onDismiss }: { code: string; onDismiss: () => void }): ReactNode {
  const text = useText(standInText);
  const { top } = useSafeAreaInsets();
  return (
    <View role="status" style={[styles.region, { top: top + space.xs }]}>
      <Touchable accessibilityHint={text.dismiss} onPress={onDismiss}>
        <Card variant="floating" style={styles.card}>
          <Text variant="caption" color="muted">
            {text.testCode}
          </Text>
          <Text variant="heading" color="accent" tabular>
            {code}
          </Text>
        </Card>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', right: space.sm },
  card: { gap: 0, alignItems: 'center', paddingVertical: space.xs, paddingHorizontal: space.md },
});
