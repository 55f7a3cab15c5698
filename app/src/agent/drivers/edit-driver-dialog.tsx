import { reason } from '@resort-taxi/domain/contract/fields.ts';
import { fleetRoutes, type FleetDriver } from '@resort-taxi/domain/contract/fleet.ts';
import type { ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { FormField } from '../../ui/form.tsx';
import { partsText } from '../parts/text.ts';
import { ProfileDialog } from './profile-dialog.tsx';
import { profileText } from './profile-text.ts';

interface EditDriverDialogProps {
  driver: FleetDriver;
  onClose: () => void;
}

export function EditDriverDialog({ driver, onClose }: EditDriverDialogProps): ReactNode {
  const text = useText(profileText);
  const { optionalReason, reasonHint } = useText(partsText);
  const update = useWrite(fleetRoutes.update);
  return (
    <ProfileDialog
      draftKey={`edit-driver-${driver.userId}`}
      title={text.edit}
      submitLabel={text.save}
      schema={fleetRoutes.update.body}
      profile={driver}
      footer={
        <FormField
          name="reason"
          label={optionalReason}
          hint={reasonHint}
          size="desktop"
          maxLength={reason.maxLength ?? undefined}
        />
      }
      onSubmit={(body) => update.mutateAsync({ params: { userId: driver.userId }, body })}
      onClose={onClose}
    />
  );
}
