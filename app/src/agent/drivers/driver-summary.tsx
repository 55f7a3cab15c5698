import type { Verification } from '@resort-taxi/domain/contract/driver.ts';
import type { FleetDriver } from '@resort-taxi/domain/contract/fleet.ts';
import { getDocumentStatus, listOutstandingKinds } from '@resort-taxi/domain/driver-documents.ts';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { documentStatusTones, useStatusTime } from '../../documents/document-status.tsx';
import { formatPhone } from '../../text/format-phone.ts';
import { useText } from '../../text/language.tsx';
import { Pill } from '../../ui/pill.tsx';
import type { Tone } from '../../ui/tokens.ts';
import { joinDetails } from '../parts/join-details.ts';
import { partsText } from '../parts/text.ts';
import { profileText } from './profile-text.ts';
import { driversText } from './text.ts';

const verificationTones: Record<Verification, Tone> = {
  pending: 'warn',
  verified: 'ok',
  suspended: 'danger',
};

/** Most urgent for an agent first. */
const summaryStatuses = ['pending', 'expired', 'expiring'] as const;

export function formatContact({ phone, email }: FleetDriver): string {
  return phone ? formatPhone(phone) : (email ?? '');
}

export function getDisplayName(driver: FleetDriver): string {
  return driver.name || formatContact(driver);
}

export function useEquipmentFormatter(): (driver: FleetDriver) => string {
  const { seatCount } = useText(partsText);
  const { labels } = useText(profileText);
  return ({ seats, hasSkiRack, hasRamp }) =>
    joinDetails(seatCount(seats), hasSkiRack && labels.hasSkiRack, hasRamp && labels.hasRamp);
}

export function VerificationPill({ driver }: { driver: FleetDriver }): ReactNode {
  const label = useText(driversText).filters[driver.verification];
  return <Pill size="small" label={label} tone={verificationTones[driver.verification]} />;
}

export function DocumentSummaryPill({ driver: { documents } }: { driver: FleetDriver }): ReactNode {
  const text = useText(driversText);
  const now = useStatusTime();
  const counts = summaryStatuses.map((status) => ({
    status,
    count: documents.filter((document) => getDocumentStatus(document, now) === status).length,
  }));
  const missing = {
    status: 'missing',
    count: listOutstandingKinds(documents, now).length,
  } as const;
  const summary = [...counts, missing].find(({ count }) => count > 0);
  if (!summary)
    return <Pill size="small" tone="ok" icon={FileText} label={text.documentsComplete} />;
  const { status, count } = summary;
  return (
    <Pill
      size="small"
      tone={documentStatusTones[status]}
      icon={FileText}
      label={text.documentCounts[status](count)}
    />
  );
}
