import { newAgentSchema, staffRoutes } from '@resort-taxi/domain/contract/staff.ts';
import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { Switch } from '../../ui/switch.tsx';
import { partsText } from '../parts/text.ts';
import { staffText } from './text.ts';

export function AddAgentDialog({ onClose }: { onClose: () => void }): ReactNode {
  const text = useText(staffText);
  const { optionalReason } = useText(partsText);
  const add = useWrite(staffRoutes.add);
  const form = useFormik({
    initialValues: { contact: '', isManager: false, reason: '' },
    validate: validateWith(newAgentSchema, { contact: text.contactMissing }),
    onSubmit: (body) => add.mutate({ body }, { onSuccess: onClose }),
  });
  const submitForm = (): void => void form.submitForm();
  return (
    <Dialog
      title={text.addAgent}
      message={text.addAgentHint}
      onClose={onClose}
      actions={
        <Button size="compact" label={text.addAgent} busy={add.isPending} onPress={submitForm} />
      }
    >
      <FormikProvider value={form}>
        <FormField
          name="contact"
          label={text.contact}
          error={add.error?.message}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          onSubmitEditing={submitForm}
        />
        <Switch
          label={text.manager}
          hint={text.managerHint}
          value={form.values.isManager}
          onChange={(isManager) => void form.setFieldValue('isManager', isManager)}
        />
        <FormField name="reason" label={optionalReason} onSubmitEditing={submitForm} />
      </FormikProvider>
    </Dialog>
  );
}
