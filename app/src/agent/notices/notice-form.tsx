import {
  newNoticeSchema,
  noticeAudiences,
  noticeRoutes,
} from '@resort-taxi/domain/contract/notices.ts';
import { addSeconds, getTownTime, HOUR, townDate, townInstant } from '@resort-taxi/domain/time.ts';
import { randomUUID } from 'expo-crypto';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useSync } from '../../sync/context.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { DateField, TimeField } from '../../ui/date-field/date-field.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { Column } from '../../ui/layout.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { FilterChips } from '../parts/filter-chips.tsx';
import { noticeText } from './text.ts';

const DEFAULT_DURATION_SECONDS = 4 * HOUR;

const formSchema = newNoticeSchema
  .omit({ id: true, endsAt: true })
  .extend({ endDate: z.iso.date(), endTime: z.iso.time() });
type FormValues = z.infer<typeof formSchema>;

function createInitialValues(now: number): FormValues {
  const endsAt = addSeconds(new Date(now), DEFAULT_DURATION_SECONDS);
  return {
    audience: 'both',
    text: '',
    frenchText: '',
    endDate: townDate(endsAt),
    endTime: getTownTime(endsAt),
  };
}

export function NoticeForm(): ReactNode {
  const text = useText(noticeText);
  const showToast = useToast();
  const { clock } = useSync();
  const post = useWrite(noticeRoutes.post);
  const [initialValues] = useState(() => createInitialValues(clock.now()));
  // A retry with unchanged values reuses its id, so a lost response cannot post a notice twice.
  const lastAttempt = useRef<{ values: FormValues; id: string }>(null);
  const form = useFormik({
    initialValues,
    validate: validateWith(formSchema, {
      text: text.textInvalid,
      frenchText: text.textInvalid,
      endDate: text.endDateMissing,
      endTime: text.endTimeMissing,
    }),
    onSubmit(values, { resetForm }) {
      if (lastAttempt.current?.values !== values)
        lastAttempt.current = { values, id: randomUUID() };
      const { endDate, endTime, ...notice } = values;
      const endsAt = townInstant(endDate, endTime).toISOString();
      const onSuccess = (): void => {
        resetForm({ values: createInitialValues(clock.now()) });
        showToast(text.posted);
      };
      post.mutate({ body: { ...notice, id: lastAttempt.current.id, endsAt } }, { onSuccess });
    },
  });

  return (
    <FormikProvider value={form}>
      <FormField multiline name="text" label={text.text} size="desktop" />
      <FormField multiline name="frenchText" label={text.frenchText} size="desktop" />
      <Column gap="xs">
        <Text variant="secondary" weight={600} color="muted" aria-hidden>
          {text.audience}
        </Text>
        <FilterChips
          label={text.audience}
          options={noticeAudiences.map((value) => ({ value, label: text.audiences[value] }))}
          value={form.values.audience}
          onChange={(audience) => void form.setFieldValue('audience', audience)}
        />
      </Column>
      <DateField
        label={text.endDate}
        size="desktop"
        value={form.values.endDate}
        error={form.errors.endDate}
        onChange={(endDate) => void form.setFieldValue('endDate', endDate)}
      />
      <TimeField
        label={text.endTime}
        size="desktop"
        value={form.values.endTime}
        error={form.errors.endTime}
        onChange={(endTime) => void form.setFieldValue('endTime', endTime)}
      />
      <FieldError message={post.error?.message} />
      <Button
        label={text.post}
        size="desktop"
        busy={post.isPending}
        onPress={() => void form.submitForm()}
      />
    </FormikProvider>
  );
}
