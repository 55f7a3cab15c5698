import {
  bookingRoutes,
  type Booking,
  type BookingDetails,
} from '@resort-taxi/domain/contract/bookings.ts';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useConfig } from '../../sync/use-config.ts';
import { useWrite } from '../../sync/use-write.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { useToast } from '../../ui/toast.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { BookingForm } from './booking-form.tsx';
import { BookingLoader } from './booking-loader.tsx';
import { bookingsText, formText } from './text.ts';

/** After each booking the form resets for the next call, and offers the same number again. */
export function NewBookingScreen(): ReactNode {
  const text = useText(formText);
  const { newBooking } = useText(bookingsText);
  const format = useFormat();
  const showToast = useToast();
  const { canText } = useConfig();
  const [lastBooking, setLastBooking] = useState<Booking>();
  const create = useWrite(bookingRoutes.create);

  async function createBooking(details: BookingDetails, id: string): Promise<void> {
    const booking = await create.mutateAsync({ body: { id, ...details } });
    setLastBooking(booking);
    showToast({
      title: text.booked(booking.passengerName),
      message: joinDetails(
        format.dateTime(booking.pickupAt),
        format.money(booking.estimate.totalCents),
        !canText && text.noTexts,
      ),
    });
  }

  return (
    <BookingForm
      key={lastBooking?.id}
      title={newBooking}
      initialPhone={lastBooking?.guest?.phone}
      onSubmit={createBooking}
    />
  );
}

export function EditBookingScreen(): ReactNode {
  const text = useText(formText);
  const router = useRouter();
  const update = useWrite(bookingRoutes.update);

  async function saveBooking(id: string, body: BookingDetails): Promise<void> {
    // Unlike code after `await`, `onSuccess` does not run once the agent has left the screen.
    await update.mutateAsync(
      { params: { id }, body },
      { onSuccess: () => router.dismissTo(`/agent/bookings/${id}`) },
    );
  }

  return (
    <BookingLoader>
      {(booking) => (
        <BookingForm
          title={text.changeTitle}
          existing={booking}
          onSubmit={(details) => saveBooking(booking.id, details)}
        />
      )}
    </BookingLoader>
  );
}
