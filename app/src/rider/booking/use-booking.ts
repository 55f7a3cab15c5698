import type { Booking as Reservation } from '@resort-taxi/domain/contract/bookings.ts';
import type { PaymentMethod } from '@resort-taxi/domain/contract/config.ts';
import { quoteRoute, type Quote, type TripEstimate } from '@resort-taxi/domain/contract/quotes.ts';
import type { Trip, TripNeeds } from '@resort-taxi/domain/contract/trip.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import { hasSameStops } from '@resort-taxi/domain/reservations/same-stops.ts';
import { journeyProblem, type JourneyProblem } from '@resort-taxi/domain/service-area.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useNamedPoint } from '../../places/use-places.ts';
import { defaultNeeds, useFitError } from '../../ride-options/needs.ts';
import {
  getBookingSchedule,
  immediateSchedule,
  usePickupPlan,
  type PickupPlan,
  type Schedule,
} from '../../ride-options/schedule.ts';
import { useRead } from '../../sync/use-read.ts';
import { usePayment, type Payment } from '../payment/use-payment.ts';
import { useMyLocation, type MyLocation } from '../use-my-location.ts';
import { useBookingDraft } from './use-booking-draft.ts';
import { useSubmitRide } from './use-submit-ride.ts';

export interface Choices {
  /** Null stands for wherever the rider is. */
  pickup: Place | null;
  dropoff: Place | null;
  paymentMethod: PaymentMethod | null;
  needs: TripNeeds;
  schedule: Schedule;
}

export interface Booking extends Omit<Choices, 'paymentMethod'> {
  /** The reservation that is being changed. */
  existing: Reservation | undefined;
  location: MyLocation;
  problem: JourneyProblem | null;
  fitError: string | null;
  plan: PickupPlan;
  quote: UseQueryResult<Quote>;
  estimate: TripEstimate | undefined;
  payment: Payment;
  choose: (choices: Partial<Choices>) => void;
  canRequest: boolean;
  request: () => void;
  isRequesting: boolean;
  failure: Error | null;
  /** The trip that the request opened. */
  trip: Trip | undefined;
}

function getInitialChoices(existing: Reservation | undefined): Choices {
  return {
    pickup: existing?.pickup ?? null,
    dropoff: existing?.dropoff ?? null,
    paymentMethod: existing?.paymentMethod ?? null,
    needs: existing?.needs ?? defaultNeeds,
    schedule: existing ? getBookingSchedule(existing) : immediateSchedule,
  };
}

export function useBooking(preset: Partial<Choices>, existing?: Reservation): Booking {
  const location = useMyLocation();
  const here = useNamedPoint(location.fix?.isPrecise ? location.fix.at : null);
  const submission = useSubmitRide(existing?.id);
  const form = useFormik<Choices>({
    initialValues: { ...getInitialChoices(existing), ...preset },
    onSubmit: ({ pickup, dropoff, paymentMethod, ...options }) => {
      if (pickup && dropoff && paymentMethod)
        submission.mutate({ pickup, dropoff, paymentMethod, ...options });
    },
  });
  const saveDraft = useBookingDraft<Choices>(form.setValues);

  const pickup = form.values.pickup ?? here;
  const { dropoff, needs, schedule } = form.values;
  const problem = pickup && dropoff && journeyProblem(pickup, dropoff);
  const quote = useRead(
    quoteRoute,
    pickup && dropoff && !problem ? { body: { pickup, dropoff } } : null,
  );
  const estimate =
    existing && hasSameStops(existing, { pickup, dropoff }) ? existing.estimate : quote.data;
  const plan = usePickupPlan(schedule, estimate?.minutes, existing);
  const fitError = useFitError(needs);
  const payment = usePayment(form.values.paymentMethod);

  async function submitRide(): Promise<void> {
    // What is on screen becomes the rider's choice, so a retry is the same request wherever they walk.
    await form.setValues({ ...form.values, pickup, paymentMethod: payment.method });
    await form.submitForm();
  }

  return {
    existing,
    pickup,
    dropoff,
    needs,
    schedule,
    location,
    problem,
    fitError,
    plan,
    quote,
    estimate,
    payment,
    choose(choices) {
      const values = { ...form.values, ...choices };
      submission.reset();
      void form.setValues(values);
      saveDraft(values);
    },
    canRequest: estimate !== undefined && payment.method !== null && !fitError && !plan.error,
    request: () => void submitRide(),
    isRequesting: submission.isPending,
    failure: submission.error,
    trip: submission.data,
  };
}
