import { newAgentSchema, staffRoutes } from '@resort-taxi/domain/contract/staff.ts';
import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { Switch } from '../../ui/switch.tsx';
import { FormDialog } from '../parts/form-dialog.tsx';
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
    <FormDialog
      title={text.addAgent}
      message={text.addAgentHint}
      onClose={onClose}
      submitLabel={text.addAgent}
      request={add}
      onSubmit={submitForm}
    >
      <FormikProvider value={form}>
        <FormField
          name="contact"
          label={text.contact}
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
    </FormDialog>
  );
}
