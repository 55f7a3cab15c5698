import type { DriverDocument } from '@resort-taxi/domain/contract/documents.ts';
import { getExpiryTime, type DocumentStatus } from '@resort-taxi/domain/driver-documents.ts';
import { townInstant } from '@resort-taxi/domain/time.ts';
import type { ReactNode } from 'react';
import { useNow } from '../sync/use-now.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';
import { Pill } from '../ui/pill.tsx';
import type { Tone } from '../ui/tokens.ts';
import { documentsText } from './text.ts';

const REFRESH_INTERVAL_MS = 10_000;

export const documentStatusTones = {
  missing: 'warn',
  pending: 'accent',
  rejected: 'danger',
  valid: 'ok',
  expiring: 'warn',
  expired: 'danger',
} satisfies Record<DocumentStatus, Tone>;

/** The server time against which document statuses are computed. */
export function useStatusTime(): Date {
  return new Date(useNow(REFRESH_INTERVAL_MS));
}

/** Returns a formatter for a document's expiry date, or its upload date if it has none. */
export function useDocumentDateFormatter(): (document: DriverDocument) => string {
  const text = useText(documentsText);
  const format = useFormat();
  const now = useStatusTime();
  return ({ expiresOn, uploadedAt }) => {
    if (!expiresOn) return text.uploaded(format.fullDate(uploadedAt));
    const date = format.fullDate(townInstant(expiresOn));
    return now >= getExpiryTime(expiresOn) ? text.expired(date) : text.expires(date);
  };
}

export function DocumentStatusPill({ status }: { status: DocumentStatus }): ReactNode {
  const text = useText(documentsText);
  return <Pill label={text.status[status]} tone={documentStatusTones[status]} />;
}
