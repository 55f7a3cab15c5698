import { getReceiptFilename, receiptRoutes } from '@resort-taxi/domain/contract/receipts.ts';
import { tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useDownload } from '../sync/use-file-transfer.ts';
import { useRead } from '../sync/use-read.ts';
import { useText } from '../text/language.tsx';
import { Button, type ButtonProps } from '../ui/button.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { space } from '../ui/tokens.ts';
import { EmailReceiptDialog } from './email-receipt-dialog.tsx';
import { receiptActionsText } from './receipt-actions-text.ts';

interface ReceiptActionsProps extends Pick<ButtonProps, 'size'> {
  /** Must have a receipt. */
  tripId: string;
  /** Prefills the e-mail dialog. */
  defaultAddress?: string | null;
}

export function ReceiptActions({
  tripId,
  defaultAddress,
  size = 'compact',
}: ReceiptActionsProps): ReactNode {
  const text = useText(receiptActionsText);
  const input = { params: { id: tripId } };
  const { data: receipt } = useRead(tripRoutes.receipt, input);
  const download = useDownload(receiptRoutes.pdf);
  const [isDialogOpen, setDialogOpen] = useState(false);
  if (!receipt) return null;

  const style = { flexGrow: 1, paddingHorizontal: space.md };
  return (
    <Column gap="sm">
      <Row wrap>
        <Button
          variant="secondary"
          size={size}
          style={style}
          icon={Download}
          label={text.download}
          busy={download.isPending}
          onPress={() => download.mutate({ input, filename: getReceiptFilename(receipt.number) })}
        />
        <Button
          variant="secondary"
          size={size}
          style={style}
          icon={Mail}
          label={text.email}
          onPress={() => setDialogOpen(true)}
        />
      </Row>
      <FieldError message={download.error?.message} />
      {isDialogOpen && (
        <EmailReceiptDialog
          tripId={tripId}
          defaultAddress={defaultAddress}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </Column>
  );
}
