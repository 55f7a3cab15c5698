import type { PaymentMethod } from '@resort-taxi/domain/contract/config.ts';
import { quoteRoute, type Quote } from '@resort-taxi/domain/contract/quotes.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { tripRoutes, type TripRequest } from '@resort-taxi/domain/contract/trips.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import { journeyProblem, type JourneyProblem } from '@resort-taxi/domain/service-area.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useNamedPoint } from '../../places/use-places.ts';
import { useSync } from '../../sync/context.ts';
import { useRead } from '../../sync/use-read.ts';
import { usePayment, type Payment } from '../payment/use-payment.ts';
import { useMyLocation, type MyLocation } from '../use-my-location.ts';
import { useOpenTrip } from '../use-open-trip.ts';

interface Choices {
  /** Null stands for wherever the rider is. */
  pickup: Place | null;
  dropoff: Place | null;
  paymentMethod: PaymentMethod | null;
}

export interface Booking {
  pickup: Place | null;
  dropoff: Place | null;
  location: MyLocation;
  problem: JourneyProblem | null;
  quote: UseQueryResult<Quote>;
  payment: Payment;
  choose: (choices: Partial<Choices>) => void;
  canRequest: boolean;
  request: () => void;
  isRequesting: boolean;
  failure: Error | null;
  /** The trip that the request opened. */
  trip: Trip | undefined;
}

export function useBooking(initialDropoff: Place | null): Booking {
  const { outbox } = useSync();
  const location = useMyLocation();
  const here = useNamedPoint(location.fix?.isPrecise ? location.fix.at : null);
  const opening = useOpenTrip((id, wish: Pick<TripRequest, keyof Choices>) =>
    outbox.attempt(tripRoutes.request, { body: { id, ...wish } }),
  );
  const form = useFormik<Choices>({
    initialValues: { pickup: null, dropoff: initialDropoff, paymentMethod: null },
    onSubmit: ({ pickup, dropoff, paymentMethod }) => {
      if (pickup && dropoff && paymentMethod) opening.mutate({ pickup, dropoff, paymentMethod });
    },
  });

  const pickup = form.values.pickup ?? here;
  const { dropoff } = form.values;
  const problem = pickup && dropoff && journeyProblem(pickup, dropoff);
  const quote = useRead(
    quoteRoute,
    pickup && dropoff && !problem ? { body: { pickup, dropoff } } : null,
  );
  const payment = usePayment(form.values.paymentMethod);

  async function request(): Promise<void> {
    // What is on screen becomes the rider's choice, so a retry is the same request wherever they walk.
    await form.setValues({ pickup, dropoff, paymentMethod: payment.method });
    await form.submitForm();
  }

  return {
    pickup,
    dropoff,
    location,
    problem,
    quote,
    payment,
    choose(choices) {
      opening.reset();
      void form.setValues({ ...form.values, ...choices });
    },
    canRequest: quote.data !== undefined && payment.method !== null,
    request: () => void request(),
    isRequesting: opening.isPending,
    failure: opening.error,
    trip: opening.data,
  };
}
