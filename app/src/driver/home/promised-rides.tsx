import { bookingRoutes } from '@resort-taxi/domain/contract/bookings.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';
import { useState, type ReactNode } from 'react';
import { BookingRow } from '../../ride-options/booking-row.tsx';
import { BookingSummary } from '../../ride-options/booking-summary.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

const promisedText = catalogue({
  en: {
    title: 'Promised to you',
    hint: 'Be online and free an hour before the pick-up, and you get this request first.',
  },
  fr: {
    title: 'Courses promises',
    hint: 'Soyez en ligne et libre une heure avant le départ pour recevoir cette demande en premier.',
  },
});

export function PromisedRides(): ReactNode {
  const text = useText(promisedText);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { data } = useRead(bookingRoutes.list, { query: {} });
  const bookings = data?.items.filter(({ status }) => status === 'scheduled') ?? [];
  const selected = bookings.find(({ id }) => id === selectedId);
  if (bookings.length === 0) return null;
  return (
    <Column>
      <Text variant="secondary" weight={600} color="muted" heading={2}>
        {text.title}
      </Text>
      {bookings.map((booking) => (
        <BookingRow key={booking.id} booking={booking} onPress={() => setSelectedId(booking.id)} />
      ))}
      {selected && (
        <Dialog title={text.title} message={text.hint} onClose={() => setSelectedId(null)}>
          <BookingSummary booking={selected} />
        </Dialog>
      )}
    </Column>
  );
}
