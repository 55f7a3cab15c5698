import { fleetRoutes } from '@resort-taxi/domain/contract/fleet.ts';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { FormField } from '../../ui/form.tsx';
import { ProfileDialog } from './profile-dialog.tsx';
import { profileText } from './profile-text.ts';

export function AddDriverDialog({ onClose }: { onClose: () => void }): ReactNode {
  const text = useText(profileText);
  const router = useRouter();
  const add = useWrite(fleetRoutes.add);
  return (
    <ProfileDialog
      draftKey="add-driver"
      title={text.add}
      submitLabel={text.add}
      schema={fleetRoutes.add.body}
      header={
        <FormField
          name="contact"
          label={text.labels.contact}
          hint={text.contactHint}
          size="desktop"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
        />
      }
      onSubmit={async (body) => {
        const { userId } = await add.mutateAsync({ body });
        router.push(`/agent/drivers/${userId}`);
      }}
      onClose={onClose}
    />
  );
}
