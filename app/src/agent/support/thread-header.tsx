import { supportRoutes, type Thread } from '@resort-taxi/domain/contract/support.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { categoryStyles } from '../../support/categories.ts';
import { supportText } from '../../support/text.ts';
import { useBriefWrite } from '../../sync/use-write.ts';
import { formatPhone } from '../../text/format-phone.ts';
import { useText } from '../../text/language.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/tokens.ts';
import { HeaderButton } from '../parts/header-button.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { partsText } from '../parts/text.ts';
import { inboxText } from './text.ts';

export function ThreadHeader({ thread }: { thread: Thread }): ReactNode {
  const text = useText(inboxText);
  const { categories } = useText(supportText);
  const { roles } = useText(partsText);
  // Queued behind the agent's own reply, which would reopen the thread if it arrived later.
  const close = useBriefWrite(supportRoutes.close);
  const { id, category, status, customer, messages } = thread;
  const phone = customer.phone && formatPhone(customer.phone);

  function closeThread(): void {
    close.mutate({ params: { id }, body: { lastMessageId: messages.at(-1)?.id } });
  }

  return (
    <Column gap="xs" style={styles.header}>
      <Row>
        <Column fill gap="xs" align="flex-start">
          <Text variant="row" weight={700} heading={2} numberOfLines={2}>
            {customer.name}
          </Text>
          <Pill size="small" label={categories[category]} {...categoryStyles[category]} />
        </Column>
        {status !== 'closed' && (
          <HeaderButton
            icon={Check}
            variant="outline"
            label={text.closeThread}
            busy={close.isPending}
            onPress={closeThread}
          />
        )}
      </Row>
      <Text selectable variant="caption" weight={500} color="muted">
        {joinDetails(roles[customer.role], phone, customer.email)}
      </Text>
      <FieldError message={close.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingVertical: space.md },
});
