import {
  createExpiredDocumentsRefusal,
  driverRefusals,
  type DriverStatus,
} from '@resort-taxi/domain/contract/driver.ts';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { CallDispatchButton } from '../../calls/call-dispatch-dialog.tsx';
import { DocumentsLink } from '../../documents/documents-link.tsx';
import { useLanguage, useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { homeText } from './text.ts';

export function isDriverBlocked({ verification, expiredDocuments }: DriverStatus): boolean {
  return verification !== 'verified' || expiredDocuments.length > 0;
}

/** Explains why a blocked driver cannot go online. */
export function BlockedNotice({ status }: { status: DriverStatus }): ReactNode {
  const { standing } = useText(homeText);
  const language = useLanguage();
  if (status.verification === 'suspended') {
    return (
      <>
        <Banner
          tone="danger"
          title={standing.suspended}
          message={driverRefusals.suspended[language]}
        />
        <CallDispatchButton variant="secondary" />
      </>
    );
  }
  return (
    <>
      {status.verification === 'pending' ? (
        <Banner
          icon={Clock}
          title={standing.pending}
          message={driverRefusals.not_verified[language]}
        />
      ) : (
        <Banner
          tone="danger"
          title={standing.expired}
          message={createExpiredDocumentsRefusal(status.expiredDocuments)[language]}
        />
      )}
      <DocumentsLink />
    </>
  );
}
