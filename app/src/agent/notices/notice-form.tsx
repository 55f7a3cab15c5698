import {
  newNoticeSchema,
  noticeAudiences,
  noticeRoutes,
} from '@resort-taxi/domain/contract/notices.ts';
import { addSeconds, getTownTime, HOUR, townDate, townInstant } from '@resort-taxi/domain/time.ts';
import { randomUUID } from 'expo-crypto';
import { FormikProvider } from 'formik';
import { useRef, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useSync } from '../../sync/context.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { DateField, TimeField } from '../../ui/date-field/date-field.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { useToast } from '../../ui/toast.tsx';
import { useDraftForm } from '../../ui/use-draft-form.ts';
import { ChipsField } from '../parts/chips-field.tsx';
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
  const [initialValues, setInitialValues] = useState(() => createInitialValues(clock.now()));
  // A retry with unchanged values reuses its id, so a lost response cannot post a notice twice.
  const lastAttempt = useRef<{ values: FormValues; id: string }>(null);
  const form = useDraftForm('notice', {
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
        resetForm();
        setInitialValues(createInitialValues(clock.now()));
        showToast(text.posted);
      };
      post.mutate({ body: { ...notice, id: lastAttempt.current.id, endsAt } }, { onSuccess });
    },
  });

  return (
    <FormikProvider value={form}>
      <FormField multiline name="text" label={text.text} size="desktop" />
      <FormField multiline name="frenchText" label={text.frenchText} size="desktop" />
      <ChipsField
        name="audience"
        label={text.audience}
        options={noticeAudiences.map((value) => ({ value, label: text.audiences[value] }))}
      />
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
