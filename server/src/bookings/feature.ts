import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { fleetCouldCarry } from '../drivers/drivers.ts';
import type { Feature } from '../platform/feature.ts';
import { createActionHandler } from '../platform/http/action-handler.ts';
import { guestTripStatusJob, tripsChanged } from '../trips/change-trip.ts';
import { advanceReservations, selectOpenReservations } from './advance-reservations.ts';
import { listBookings, viewBooking } from './booking-view.ts';
import { lookUpCaller } from './callers.ts';
import { cancelBooking } from './cancel-booking.ts';
import { createBooking } from './create-booking.ts';
import { retryPayment, secureReservedCard, secureReservedCardJob } from './dispatch-reservation.ts';
import { describeBookingMessages, messagePassengerJob } from './notifications.ts';
import { messagePassenger, textGuestTripStatus } from './passenger-texts.ts';
import { listFittingDrivers, promiseBooking } from './promise-booking.ts';
import { sendReminders } from './reminders.ts';
import { findReservation, requireVisible } from './reservation-record.ts';
import { readSnowMargin, setSnowMargin } from './snow-margin.ts';
import { migrations } from './tables.ts';
import { updateBooking } from './update-booking.ts';

export const bookings: Feature = {
  migrations,
  wire({ context, serve, sweep, handleJob, live }) {
    serve(bookingRoutes.create, async ({ caller, body }) => {
      await createBooking(context, caller, body);
      return viewBooking(context, caller, body.id);
    });
    serve(bookingRoutes.update, createActionHandler(context, updateBooking, viewBooking));
    serve(bookingRoutes.cancel, createActionHandler(context, cancelBooking, viewBooking));
    serve(bookingRoutes.retryPayment, createActionHandler(context, retryPayment, viewBooking));
    serve(bookingRoutes.promise, createActionHandler(context, promiseBooking, viewBooking));
    serve(bookingRoutes.setSnowMargin, ({ caller, body }) =>
      setSnowMargin(context, caller, body.snowMargin),
    );

    serve(bookingRoutes.list, ({ caller, query }) => listBookings(context, caller, query));
    serve(bookingRoutes.get, ({ caller, params }) => viewBooking(context, caller, params.id));
    serve(bookingRoutes.listFittingDrivers, async ({ caller, params }) => {
      const { needs } = requireVisible(caller, await findReservation(context, params.id));
      return { items: await listFittingDrivers(context, needs) };
    });
    serve(bookingRoutes.getSnowMargin, async () => ({ snowMargin: await readSnowMargin(context) }));
    serve(bookingRoutes.lookUpCaller, ({ caller, body }) =>
      lookUpCaller(context, caller, body.phone),
    );
    serve(bookingRoutes.checkFit, async ({ body }) => ({
      fits: await fleetCouldCarry(context, body),
    }));

    describeBookingMessages(context, live.inbox);
    sweep(advanceReservations, { whenAny: selectOpenReservations, wakeOn: [tripsChanged] });
    sweep(sendReminders, { everySeconds: 10 });
    handleJob(secureReservedCardJob, secureReservedCard);
    handleJob(messagePassengerJob, messagePassenger);
    handleJob(guestTripStatusJob, textGuestTripStatus);
  },
};
