import { newMessageSchema, supportRoutes } from '@resort-taxi/domain/contract/support.ts';
import { randomUUID } from 'expo-crypto';
import { useFormik } from 'formik';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useQueuedWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { validateWith } from '../ui/form.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { TextField, type TextFieldProps } from '../ui/text-field.tsx';
import { useTheme } from '../ui/theme.ts';
import { supportText } from './text.ts';
import { useDraft } from './use-draft.ts';

const formSchema = newMessageSchema.omit({ id: true });

interface ComposerProps extends Pick<TextFieldProps, 'label' | 'size'> {
  threadId: string;
}

export function Composer({ threadId, label, size }: ComposerProps): ReactNode {
  const text = useText(supportText);
  const { colors } = useTheme();
  const sendMessage = useQueuedWrite(supportRoutes.sendMessage);
  const form = useFormik({
    initialValues: { text: '' },
    validate: validateWith(formSchema, { text: text.messageInvalid }),
    onSubmit(values) {
      const body = { id: randomUUID(), ...formSchema.parse(values) };
      sendMessage.mutate({ params: { id: threadId }, body });
      setDraft('');
    },
  });
  const setDraft = useDraft(threadId, (draft) => form.setFieldValue('text', draft));
  const isEmpty = form.values.text.trim() === '';

  return (
    <Row align="flex-end" style={styles.composer}>
      <Column fill>
        <TextField
          multiline
          hideLabel
          label={label}
          placeholder={label}
          size={size}
          value={form.values.text}
          error={isEmpty ? null : form.errors.text}
          style={styles.input}
          onChangeText={setDraft}
        />
      </Column>
      <IconButton
        icon={SendHorizontal}
        label={text.send}
        color="onAccent"
        disabled={isEmpty}
        style={{ backgroundColor: isEmpty ? colors.bg : colors.accent }}
        onPress={() => void form.submitForm()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: { width: '100%' },
  input: { minHeight: 48, maxHeight: 140 },
});
