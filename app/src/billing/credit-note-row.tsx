import { billingRoutes, type CreditNote } from '@resort-taxi/domain/contract/billing.ts';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useDownload } from '../sync/use-file-transfer.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Button } from '../ui/button.tsx';
import { Column } from '../ui/layout.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { AmountRow } from './amount-row.tsx';
import { billingText } from './text.ts';

export function CreditNoteRow({ creditNote }: { creditNote: CreditNote }): ReactNode {
  const text = useText(billingText);
  const { fullDate, money } = useFormat();
  const download = useDownload(billingRoutes.creditNotePdf);
  const { id, number, issuedAt, totalCents, taxCents, audit } = creditNote;
  return (
    <Column>
      <AmountRow
        label={text.creditNote(number)}
        detail={`${fullDate(issuedAt)} · ${text.includesTax(money(taxCents))}`}
        cents={-totalCents}
      />
      {audit && (
        <Text variant="secondary" color="muted">
          {[audit.agentName, audit.reason].filter(Boolean).join(' · ')}
        </Text>
      )}
      <Button
        variant="link"
        size="compact"
        icon={Download}
        label={text.downloadCreditNote(number)}
        busy={download.isPending}
        style={{ alignSelf: 'flex-start' }}
        onPress={() =>
          download.mutate({ input: { params: { id } }, filename: `credit-note-${number}.pdf` })
        }
      />
      <FieldError message={download.error?.message} />
    </Column>
  );
}
