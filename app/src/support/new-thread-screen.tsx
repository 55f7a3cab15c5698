import {
  newThreadSchema,
  supportCategories,
  supportRoutes,
} from '@resort-taxi/domain/contract/support.ts';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../device/context.ts';
import { useQueuedWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { Chip } from '../ui/chip.tsx';
import { FormField, validateWith } from '../ui/form.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { Screen } from '../ui/screen.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { categoryStyles } from './categories.ts';
import { supportText } from './text.ts';
import { TripField } from './trip-field.tsx';
import { useDraft } from './use-draft.ts';

const formSchema = newThreadSchema.omit({ id: true });

/** The `tripId` and `category` URL parameters prefill the form. */
export function NewThreadScreen(): ReactNode {
  const text = useText(supportText);
  const router = useRouter();
  const params = useLocalSearchParams();
  const { notifications } = useDevice();
  const createThread = useQueuedWrite(supportRoutes.create);
  const [threadId] = useState(randomUUID);
  const form = useFormik({
    initialValues: {
      category: formSchema.shape.category.safeParse(params.category).data ?? null,
      tripId: formSchema.shape.tripId.safeParse(params.tripId).data ?? null,
      text: '',
    },
    validate: validateWith(formSchema, {
      category: text.categoryMissing,
      text: text.messageInvalid,
    }),
    async onSubmit(values) {
      await createThread.mutateAsync({ body: { id: threadId, ...formSchema.parse(values) } });
      setDraft('');
      void notifications.askPermission();
      router.replace(`/support/${threadId}`);
    },
  });
  const setDraft = useDraft('new', (draft) => form.setFieldValue('text', draft));

  return (
    <Screen
      title={text.newThread}
      subtitle={text.replyTime}
      back="/support"
      footer={
        <Button label={text.send} busy={form.isSubmitting} onPress={() => void form.submitForm()} />
      }
    >
      <Column gap="sm">
        <Text variant="secondary" weight={600} color="muted" aria-hidden>
          {text.category}
        </Text>
        <Row wrap role="radiogroup" aria-label={text.category}>
          {supportCategories.map((category) => (
            <Chip
              key={category}
              role="radio"
              label={text.categories[category]}
              icon={categoryStyles[category].icon}
              selected={form.values.category === category}
              onPress={() => void form.setFieldValue('category', category)}
            />
          ))}
        </Row>
        <FieldError message={form.touched.category ? form.errors.category : null} />
      </Column>
      {form.values.category === 'safety' && <Banner tone="danger" title={text.emergency} />}
      <FormikProvider value={form}>
        <FormField
          multiline
          name="text"
          label={text.message}
          style={{ minHeight: 132 }}
          onChangeText={setDraft}
        />
      </FormikProvider>
      <TripField
        tripId={form.values.tripId}
        onChange={(tripId) => void form.setFieldValue('tripId', tripId)}
      />
    </Screen>
  );
}
