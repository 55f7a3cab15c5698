import type { Booking } from '@resort-taxi/domain/contract/bookings.ts';
import { BookingStatusPill } from '../../ride-options/booking-status-pill.tsx';
import { needFlags } from '../../ride-options/needs.ts';
import { needsText } from '../../ride-options/text.ts';
import { useConfig } from '../../sync/use-config.ts';
import { useFormat } from '../../text/format.ts';
import { formatPhone } from '../../text/format-phone.ts';
import { useText } from '../../text/language.tsx';
import { CellText } from '../parts/cell-text.tsx';
import type { TableColumn } from '../parts/data-table.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { partsText } from '../parts/text.ts';
import { needsPromise } from './needs-promise.ts';
import { bookingsText } from './text.ts';

type ColumnName = 'time' | 'status' | 'passenger' | 'route' | 'needs' | 'promisedTo' | 'fare';

export function useBookingColumns(): Record<ColumnName, TableColumn<Booking>> {
  const text = useText(bookingsText);
  const { cabName, toPlace } = useText(partsText);
  const needLabels = useText(needsText);
  const format = useFormat();
  const { matchRadiusKm } = useConfig();
  return {
    time: {
      title: text.time,
      width: 100,
      render: ({ pickupAt }) => (
        <CellText primary={format.time(pickupAt)} secondary={format.date(pickupAt)} />
      ),
    },
    status: {
      title: text.status,
      width: 112,
      render: (booking) => <BookingStatusPill booking={booking} size="small" />,
    },
    passenger: {
      title: text.passenger,
      flex: 1.3,
      render: ({ passengerName, passengerPhone }) => (
        <CellText
          primary={passengerName}
          secondary={passengerPhone && formatPhone(passengerPhone)}
        />
      ),
    },
    route: {
      title: text.route,
      flex: 2.4,
      render: ({ pickup, dropoff }) => (
        <CellText primary={pickup.label} secondary={toPlace(dropoff.label)} />
      ),
    },
    needs: {
      title: text.needs,
      flex: 1.3,
      render: ({ needs }) => (
        <CellText
          primary={needLabels.riders(needs.passengers)}
          secondary={joinDetails(...needFlags.map(({ name }) => needs[name] && needLabels[name]))}
        />
      ),
    },
    promisedTo: {
      title: text.promisedTo,
      flex: 1.2,
      render: (booking) => {
        const driver = booking.promisedDriver;
        if (driver) return <CellText primary={driver.name} secondary={cabName(driver.cabNumber)} />;
        return needsPromise(booking, matchRadiusKm) ? (
          <CellText primary={text.remotePickup} color="warn" />
        ) : (
          '–'
        );
      },
    },
    fare: {
      title: text.fare,
      width: 80,
      align: 'right',
      render: ({ estimate }) => format.money(estimate.totalCents),
    },
  };
}
