import { accountRoutes } from '@resort-taxi/domain/contract/accounts.ts';
import { languages, type Catalogue } from '@resort-taxi/domain/language.ts';
import type { ReactNode } from 'react';
import { useMe } from '../sync/use-session.ts';
import { useQueuedWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { Chip } from '../ui/chip.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { space } from '../ui/tokens.ts';
import { accountText } from './text.ts';

/** Each in its own words, so that anyone can find theirs. */
const names: Catalogue<string> = { en: 'English', fr: 'Français' };

export function LanguageChoice(): ReactNode {
  const text = useText(accountText);
  const me = useMe();
  const update = useQueuedWrite(accountRoutes.updateMe);
  return (
    <Column gap="sm">
      <Text variant="secondary" weight={600} color="muted" heading={2}>
        {text.language}
      </Text>
      <Row wrap role="radiogroup" aria-label={text.language}>
        {[null, ...languages].map((language) => (
          <Chip
            key={String(language)}
            role="radio"
            label={language ? names[language] : text.deviceLanguage}
            selected={me.language === language}
            style={{ flexGrow: 1, paddingHorizontal: space.sm, gap: space.xs }}
            onPress={() => update.mutate({ body: { language } })}
          />
        ))}
      </Row>
    </Column>
  );
}
