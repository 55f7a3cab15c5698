import {
  documentRefusals,
  documentRoutes,
  type DriverDocument,
} from '@resort-taxi/domain/contract/documents.ts';
import { documentNames } from '@resort-taxi/domain/driver-documents.ts';
import { useState, type ReactNode } from 'react';
import { documentsText } from '../../documents/text.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { DateField } from '../../ui/date-field/date-field.tsx';
import { Row } from '../../ui/layout.tsx';
import { ActionButton } from '../parts/action-button.tsx';
import { FormDialog } from '../parts/form-dialog.tsx';
import { ReasonDialog } from '../parts/reason-dialog.tsx';
import { ReasonField } from '../parts/reason-field.tsx';
import { partsText } from '../parts/text.ts';
import { useReasonForm, type ReasonValues } from '../parts/use-reason-form.ts';
import { driversText } from './text.ts';

interface AcceptanceValues extends ReasonValues {
  /** Undefined for a document that does not expire. */
  expiresOn: string | undefined;
}

interface AcceptDialogProps {
  document: DriverDocument;
  title: string;
  confirmLabel: string;
  onClose: () => void;
}

function AcceptDialog({ document, title, confirmLabel, onClose }: AcceptDialogProps): ReactNode {
  const text = useText(driversText);
  const { expiryDate: dateLabel } = useText(documentsText);
  const dateMissingMessage = useText(documentRefusals.expiry_missing);
  const accept = useWrite(documentRoutes.accept);
  const reasonForm = useReasonForm<AcceptanceValues>(`accept-document-${document.id}`, {
    initialValues: { expiresOn: document.expiresOn ?? undefined, reason: '' },
    isReasonOptional: document.reviewStatus !== 'accepted',
    onSubmit: acceptDocument,
    onClose,
  });
  const { form } = reasonForm;
  const { expiresOn } = form.values;

  async function acceptDocument(values: AcceptanceValues): Promise<void> {
    if (values.expiresOn === '') throw new Error(dateMissingMessage);
    await accept.mutateAsync({ params: { id: document.id }, body: values });
  }

  return (
    <FormDialog
      dialogForm={reasonForm}
      title={title}
      message={expiresOn === undefined ? text.photoMessage : text.checkDate}
      submitLabel={confirmLabel}
    >
      {expiresOn !== undefined && (
        <DateField
          size="desktop"
          label={dateLabel}
          value={expiresOn}
          onChange={(date) => void form.setFieldValue('expiresOn', date)}
        />
      )}
      <ReasonField reasonForm={reasonForm} />
    </FormDialog>
  );
}

export function ReviewActions({ document }: { document: DriverDocument }): ReactNode {
  const text = useText(driversText);
  const name = useText(documentNames)[document.kind];
  const { actionOn } = useText(partsText);
  const reject = useWrite(documentRoutes.reject);
  const [dialog, setDialog] = useState<'accept' | 'reject' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const { id, reviewStatus, expiresOn } = document;
  if (reviewStatus === 'accepted' && !expiresOn) return null;

  const acceptLabel = reviewStatus === 'accepted' ? text.changeDate : text.accept;
  const acceptTitle = actionOn(acceptLabel, name);
  const rejectTitle = actionOn(text.reject, name);
  return (
    <Row wrap>
      <ActionButton
        label={acceptLabel}
        aria-label={acceptTitle}
        onPress={() => setDialog('accept')}
      />
      {reviewStatus === 'pending' && (
        <ActionButton
          label={text.reject}
          aria-label={rejectTitle}
          onPress={() => setDialog('reject')}
        />
      )}
      {dialog === 'accept' && (
        <AcceptDialog
          document={document}
          title={acceptTitle}
          confirmLabel={acceptLabel}
          onClose={closeDialog}
        />
      )}
      {dialog === 'reject' && (
        <ReasonDialog
          draftKey={`reject-document-${id}`}
          isDestructive
          title={rejectTitle}
          message={text.rejectMessage}
          confirmLabel={text.reject}
          onConfirm={(reason) => reject.mutateAsync({ params: { id }, body: { reason } })}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}
