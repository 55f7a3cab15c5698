import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useText } from '../../text/language.tsx';
import { Row } from '../../ui/layout.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import type { DraftForm } from '../../ui/use-draft-form.ts';
import { ActionButton } from '../parts/action-button.tsx';
import { Panel } from '../parts/panel.tsx';
import { settingsText } from './text.ts';

interface FormPanelProps<Values extends FormikValues> {
  form: DraftForm<Values>;
  title: string;
  hint: string;
  submitLabel: string;
  errorMessage?: string;
  children: ReactNode;
}

/** One group of settings. Its buttons appear once something is edited. */
export function FormPanel<Values extends FormikValues>({
  form,
  title,
  hint,
  submitLabel,
  errorMessage,
  children,
}: FormPanelProps<Values>): ReactNode {
  const text = useText(settingsText);
  return (
    <Panel title={title}>
      <FormikProvider value={form}>{children}</FormikProvider>
      <Text variant="secondary" color="muted">
        {hint}
      </Text>
      {form.dirty && (
        <>
          <FieldError message={errorMessage} />
          <Row wrap>
            <ActionButton
              label={submitLabel}
              variant="primary"
              busy={form.isSubmitting}
              onPress={() => void form.submitForm()}
            />
            <ActionButton label={text.discard} onPress={() => form.resetForm()} />
          </Row>
        </>
      )}
    </Panel>
  );
}
