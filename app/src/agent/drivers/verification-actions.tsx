import { fleetRoutes, type FleetDriver } from '@resort-taxi/domain/contract/fleet.ts';
import {
  documentNames,
  getDocumentStatus,
  listOutstandingKinds,
} from '@resort-taxi/domain/driver-documents.ts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactNode } from 'react';
import { useStatusTime } from '../../documents/document-status.tsx';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { ReasonDialog } from '../parts/reason-dialog.tsx';
import { getDisplayName } from './driver-summary.tsx';
import { driversText } from './text.ts';

interface VerifyDialogProps {
  driver: FleetDriver;
  confirmLabel: string;
  onClose: () => void;
}

/** Outstanding documents do not block verification, but the agent must then give a reason. */
function VerifyDialog({ driver, ...dialog }: VerifyDialogProps): ReactNode {
  const text = useText(driversText);
  const names = useText(documentNames);
  const now = useStatusTime();
  const verify = useWrite(fleetRoutes.verify);
  const { userId, documents } = driver;
  const outstandingKinds = listOutstandingKinds(documents, now);
  const hasExpiredDocument = documents.some(
    (document) =>
      outstandingKinds.includes(document.kind) && getDocumentStatus(document, now) === 'expired',
  );
  return (
    <ReasonDialog
      draftKey={`verify-driver-${userId}`}
      {...dialog}
      title={text.verifyTitle(getDisplayName(driver))}
      message={hasExpiredDocument ? text.expiredWarning : text.verifyMessage}
      isReasonOptional={outstandingKinds.length === 0}
      onConfirm={(reason) => verify.mutateAsync({ params: { userId }, body: { reason } })}
    >
      {outstandingKinds.length > 0 && (
        <Banner
          title={text.outstandingTitle}
          message={outstandingKinds.map((kind) => names[kind]).join(', ')}
        />
      )}
    </ReasonDialog>
  );
}

export function VerificationActions({ driver }: { driver: FleetDriver }): ReactNode {
  const text = useText(driversText);
  const suspend = useWrite(fleetRoutes.suspend);
  const [dialog, setDialog] = useState<'verify' | 'suspend' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const { userId, verification } = driver;
  const verifyLabel = verification === 'suspended' ? text.reinstate : text.verify;
  return (
    <>
      {verification !== 'suspended' && (
        <Button
          label={text.suspend}
          variant="danger"
          size="desktop"
          onPress={() => setDialog('suspend')}
        />
      )}
      {verification !== 'verified' && (
        <Button
          label={verifyLabel}
          icon={BadgeCheck}
          size="desktop"
          onPress={() => setDialog('verify')}
        />
      )}
      {dialog === 'verify' && (
        <VerifyDialog driver={driver} confirmLabel={verifyLabel} onClose={closeDialog} />
      )}
      {dialog === 'suspend' && (
        <ReasonDialog
          draftKey={`suspend-driver-${userId}`}
          isDestructive
          title={text.suspendTitle(getDisplayName(driver))}
          message={text.suspendMessage}
          confirmLabel={text.suspend}
          onConfirm={(reason) => suspend.mutateAsync({ params: { userId }, body: { reason } })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
