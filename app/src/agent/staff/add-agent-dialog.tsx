import { newAgentSchema, staffRoutes } from '@resort-taxi/domain/contract/staff.ts';
import type { ReactNode } from 'react';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { Switch } from '../../ui/switch.tsx';
import { FormDialog } from '../parts/form-dialog.tsx';
import { partsText } from '../parts/text.ts';
import { useDialogForm } from '../parts/use-dialog-form.ts';
import { staffText } from './text.ts';

export function AddAgentDialog({ onClose }: { onClose: () => void }): ReactNode {
  const text = useText(staffText);
  const { optionalReason } = useText(partsText);
  const add = useWrite(staffRoutes.add);
  const dialogForm = useDialogForm('add-agent', {
    initialValues: { contact: '', isManager: false, reason: '' },
    validate: validateWith(newAgentSchema, { contact: text.contactMissing }),
    onSubmit: (body) => add.mutateAsync({ body }),
    onClose,
  });
  const { form, submitForm } = dialogForm;
  return (
    <FormDialog
      dialogForm={dialogForm}
      title={text.addAgent}
      message={text.addAgentHint}
      submitLabel={text.addAgent}
    >
      <FormField
        name="contact"
        label={text.contact}
        size="desktop"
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
      <FormField name="reason" label={optionalReason} size="desktop" onSubmitEditing={submitForm} />
    </FormDialog>
  );
}
