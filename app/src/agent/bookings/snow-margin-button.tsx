import { bookingRoutes, snowMarginSchema } from '@resort-taxi/domain/contract/bookings.ts';
import {
  DEFAULT_MARGIN_MINUTES,
  MAX_MARGIN_MINUTES,
  type SnowMargin,
} from '@resort-taxi/domain/reservations/schedule.ts';
import { addSeconds, DAY, townDate } from '@resort-taxi/domain/time.ts';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useNow } from '../../sync/use-now.ts';
import { useRead } from '../../sync/use-read.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { DateField } from '../../ui/date-field/date-field.tsx';
import { FormField, validateWith } from '../../ui/form.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { useToast } from '../../ui/toast.tsx';
import { FormDialog } from '../parts/form-dialog.tsx';
import { HeaderButton } from '../parts/header-button.tsx';
import { useDialogForm } from '../parts/use-dialog-form.ts';
import { marginText } from './text.ts';

export function SnowMarginButton(): ReactNode {
  const text = useText(marginText);
  const [isOpen, setOpen] = useState(false);
  const current = useRead(bookingRoutes.getSnowMargin, {}).data?.snowMargin ?? null;
  return (
    <>
      <HeaderButton
        icon={Snowflake}
        variant="outline"
        label={text.title}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SnowMarginDialog current={current} onClose={() => setOpen(false)} />}
    </>
  );
}

function SnowMarginDialog({
  current,
  onClose,
}: {
  current: SnowMargin | null;
  onClose: () => void;
}): ReactNode {
  const text = useText(marginText);
  const showToast = useToast();
  const now = new Date(useNow(60_000));
  const update = useWrite(bookingRoutes.setSnowMargin);
  const removal = useWrite(bookingRoutes.setSnowMargin);
  const showMovedCount = ({ movedCount }: { movedCount: number }): void =>
    showToast(text.moved(movedCount));

  const formSchema = z.object({
    minutes: z.coerce.number().pipe(snowMarginSchema.shape.minutes),
    lastDate: snowMarginSchema.shape.lastDate.refine((date) => date >= townDate(now)),
  });
  const dialogForm = useDialogForm('snow-margin', {
    initialValues: {
      minutes: current ? String(current.minutes) : '',
      lastDate: current?.lastDate ?? townDate(addSeconds(now, DAY)),
    },
    validate: validateWith(formSchema, {
      minutes: text.minutesRange(DEFAULT_MARGIN_MINUTES, MAX_MARGIN_MINUTES),
      lastDate: text.lastDateInvalid,
    }),
    onSubmit: (values) =>
      update.mutateAsync({ body: { snowMargin: formSchema.parse(values) } }).then(showMovedCount),
    onClose,
  });
  const { form, submitForm, closeDialog } = dialogForm;

  function removeMargin(): void {
    removal.mutate(
      { body: { snowMargin: null } },
      {
        onSuccess(result) {
          showMovedCount(result);
          closeDialog();
        },
      },
    );
  }

  return (
    <FormDialog
      dialogForm={dialogForm}
      title={text.title}
      message={text.hint(DEFAULT_MARGIN_MINUTES)}
      submitLabel={text.apply}
    >
      <FormField
        name="minutes"
        label={text.minutes}
        size="desktop"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <DateField
        label={text.lastDate}
        size="desktop"
        min={townDate(now)}
        value={form.values.lastDate}
        error={form.errors.lastDate}
        onChange={(lastDate) => void form.setFieldValue('lastDate', lastDate)}
        onSubmit={submitForm}
      />
      {current && (
        <Button
          label={text.clear}
          variant="outline"
          size="desktop"
          busy={removal.isPending}
          onPress={removeMargin}
        />
      )}
      <FieldError message={removal.error?.message} />
    </FormDialog>
  );
}
