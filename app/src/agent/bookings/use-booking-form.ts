import {
  bookingRefusals,
  bookingRoutes,
  guestSchema,
  type Booking,
  type BookingDetails,
  type CallerProfile,
} from '@resort-taxi/domain/contract/bookings.ts';
import { quoteRoute, type TripEstimate } from '@resort-taxi/domain/contract/quotes.ts';
import type { TripNeeds } from '@resort-taxi/domain/contract/trip.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import type { Language } from '@resort-taxi/domain/language.ts';
import { hasSameStops } from '@resort-taxi/domain/reservations/same-stops.ts';
import { useState } from 'react';
import { defaultNeeds, useFitError } from '../../ride-options/needs.ts';
import {
  getBookingSchedule,
  immediateSchedule,
  toBookingTimes,
  usePickupPlan,
  type PickupPlan,
  type Schedule,
} from '../../ride-options/schedule.ts';
import { identifyRequest, type CreateRequest } from '../../sync/use-create.ts';
import { useRead } from '../../sync/use-read.ts';
import { formatPhone } from '../../text/format-phone.ts';
import { useText } from '../../text/language.tsx';
import { useDraftForm } from '../../ui/use-draft-form.ts';
import { formText } from './text.ts';

/** No complete phone number has fewer digits, so a shorter input is not looked up. */
const MIN_PHONE_DIGITS = 8;

/** A null field has not been edited, and shows a prefilled value. */
interface FormValues {
  phone: string | null;
  name: string | null;
  /** A selected place, or the search text. */
  pickup: Place | string | null;
  dropoff: Place | string;
  language: Language;
  schedule: Schedule;
  needs: TripNeeds;
  /** Part of the draft, so that a retry after a visit to another page repeats the same id. */
  lastRequest: CreateRequest | null;
}

const requiredFields = ['phone', 'name', 'pickup', 'dropoff'] as const;
type RequiredField = (typeof requiredFields)[number];

/** Why there is no estimate. */
type QuoteState = 'needsStops' | 'loading' | 'failed';

export interface BookingFormOptions {
  /** The booking that is being changed. */
  existing?: Booking;
  initialPhone?: string;
  /** The draft is discarded when the promise resolves. */
  onSubmit: (details: BookingDetails, requestId: string) => Promise<void>;
}

export interface BookingFormState {
  values: FormValues & { phone: string; name: string; pickup: Place | string };
  setValues: (changes: Partial<FormValues>) => void;
  isDirty: boolean;
  isSubmitting: boolean;
  hasGuest: boolean;
  isPrefilled: Record<'phone' | 'name', boolean>;
  caller: CallerProfile | undefined;
  estimate: TripEstimate | undefined;
  quoteState: QuoteState;
  plan: PickupPlan;
  /** Why this ride cannot be served, or why saving it failed. */
  formError: string | null;
  /** Null until the first attempt to submit. */
  getError: (field: RequiredField) => string | null;
  firstInvalidField: RequiredField | undefined;
  submitForm: () => void;
  resetForm: () => void;
}

function toPlace(value: Place | string): Place | null {
  return typeof value === 'string' ? null : value;
}

export function useBookingForm({
  existing,
  initialPhone = '',
  onSubmit,
}: BookingFormOptions): BookingFormState {
  const text = useText(formText);
  const invalidPhoneMessage = useText(bookingRefusals.invalid_guest_phone);
  const [submitError, setSubmitError] = useState<Error | null>(null);
  const form = useDraftForm<FormValues>(`booking-${existing?.id ?? 'new'}`, {
    initialValues: {
      phone: null,
      name: existing?.passengerName ?? null,
      pickup: existing?.pickup ?? null,
      dropoff: existing?.dropoff ?? '',
      language: existing?.guest?.language ?? 'en',
      schedule: existing ? getBookingSchedule(existing) : immediateSchedule,
      needs: existing?.needs ?? defaultNeeds,
      lastRequest: null,
    },
    async onSubmit(): Promise<void> {
      setSubmitError(null);
      if (!details) return;
      const lastRequest = identifyRequest(details, form.values.lastRequest);
      setValues({ lastRequest });
      await onSubmit(details, lastRequest.id).then(resetForm, setSubmitError);
    },
  });

  const { language, schedule, needs } = form.values;
  const phone = form.values.phone ?? formatPhone(existing?.guest?.phone ?? initialPhone);
  const canLookUp = phone.replace(/\D/g, '').length >= MIN_PHONE_DIGITS;
  const { data: caller } = useRead(
    bookingRoutes.lookUpCaller,
    canLookUp ? { body: { phone } } : null,
  );
  const values = {
    ...form.values,
    phone,
    name: form.values.name ?? caller?.name ?? '',
    pickup: form.values.pickup ?? caller?.usualPlaces.pickup[0] ?? '',
  };

  const pickup = toPlace(values.pickup);
  const dropoff = toPlace(values.dropoff);
  const stops = pickup && dropoff && { pickup, dropoff };
  const quote = useRead(quoteRoute, stops && { body: stops });
  const estimate =
    existing && stops && hasSameStops(existing, stops) ? existing.estimate : quote.data;
  const plan = usePickupPlan(schedule, estimate?.minutes, existing);
  const fitError = useFitError(needs);

  const hasGuest = !existing || existing.guest !== null;
  const errors: Record<RequiredField, string | false> = {
    phone: hasGuest && (!canLookUp || caller?.phone === null) && invalidPhoneMessage,
    name: hasGuest && !guestSchema.shape.name.safeParse(values.name).success && text.nameMissing,
    pickup: !pickup && text.placeMissing,
    dropoff: !dropoff && text.placeMissing,
  };
  const firstInvalidField = requiredFields.find((field) => errors[field]);
  const details: BookingDetails | null =
    stops && !firstInvalidField && !plan.error
      ? {
          ...stops,
          ...toBookingTimes(schedule),
          needs,
          paymentMethod: existing?.paymentMethod ?? 'driver',
          guest: hasGuest ? { name: values.name, phone, language } : undefined,
        }
      : null;

  function getQuoteState(): QuoteState {
    if (!stops) return 'needsStops';
    return quote.isError ? 'failed' : 'loading';
  }

  function setValues(changes: Partial<FormValues>): void {
    // The first edit adopts `initialPhone`, which a restored draft would otherwise lack.
    const prefilledPhone = initialPhone ? phone : null;
    void form.setValues((current) => ({
      ...current,
      phone: current.phone ?? prefilledPhone,
      ...changes,
    }));
  }

  function resetForm(): void {
    setSubmitError(null);
    form.resetForm();
  }

  return {
    values,
    setValues,
    isDirty: form.dirty,
    isSubmitting: form.isSubmitting,
    hasGuest,
    isPrefilled: { phone: form.values.phone === null, name: form.values.name === null },
    caller,
    estimate,
    quoteState: getQuoteState(),
    plan,
    formError: fitError ?? quote.error?.message ?? submitError?.message ?? null,
    getError: (field) => (form.submitCount > 0 && errors[field]) || null,
    firstInvalidField,
    submitForm: () => void form.submitForm(),
    resetForm,
  };
}
