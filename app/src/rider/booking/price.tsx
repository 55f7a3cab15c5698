import { quoteRefusals, type TripEstimate } from '@resort-taxi/domain/contract/quotes.ts';
import type { Place } from '@resort-taxi/domain/geo.ts';
import { isInServiceArea } from '@resort-taxi/domain/service-area.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { OutsideAreaBanner } from '../../places/outside-area-banner.tsx';
import { isFinal } from '../../sync/errors.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { useAnnouncement } from '../../ui/announcement.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { LoadingState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { uiText } from '../../ui/ui-text.ts';
import { bookingText } from './text.ts';
import type { Booking } from './use-booking.ts';

/** The estimate, or why there is none. */
export function Price({
  booking: { problem, quote, estimate },
  pickup,
}: {
  booking: Booking;
  pickup: Place;
}): ReactNode {
  const { tryAgain } = useText(uiText);
  const tooClose = useText(quoteRefusals.too_close);

  if (problem === 'too_close') return <Banner title={tooClose} />;
  if (problem)
    return <OutsideAreaBanner stop={isInServiceArea(pickup, 'pickup') ? 'dropoff' : 'pickup'} />;
  if (quote.error && !estimate) {
    const retry = (
      <Button label={tryAgain} variant="link" size="compact" onPress={() => void quote.refetch()} />
    );
    return <Banner title={quote.error.message} action={!isFinal(quote.error) && retry} />;
  }
  return (
    <Column role="status">{estimate ? <Estimate estimate={estimate} /> : <LoadingState />}</Column>
  );
}

function Estimate({ estimate }: { estimate: TripEstimate }): ReactNode {
  const text = useText(bookingText);
  const { money, km, duration } = useFormat();
  const { isShort } = useBreakpoints();
  const total = money(estimate.totalCents);
  const kind = estimate.approximate ? text.approximate : text.estimate;
  const lines = [
    { name: text.base, cents: estimate.baseFareCents },
    { name: text.distance, cents: estimate.distanceFareCents },
    { name: text.time, cents: estimate.timeFareCents },
    { name: text.minimum, cents: estimate.adjustmentCents },
  ].filter(({ cents }) => cents !== 0);
  useAnnouncement(`${total}, ${kind}`);

  return (
    <Column style={{ gap: isShort ? 0 : 2 }}>
      <Row wrap gap="md" style={{ rowGap: 0 }}>
        <Text variant={isShort ? 'title' : 'display'} heading={1}>
          {total}
        </Text>
        <Pill label={kind} />
      </Row>
      <Row wrap justify="space-between" align="baseline" style={{ rowGap: 0 }}>
        <Text variant="row">{`${km(estimate.distanceKm)} · ${duration(estimate.minutes * MINUTE)}`}</Text>
        <Text variant="secondary" color="muted">
          {text.fareAndTax(money(estimate.fareCents), money(estimate.taxCents))}
        </Text>
      </Row>
      <Text variant="secondary" color="muted">
        {lines.map(({ name, cents }) => `${name} ${money(cents)}`).join(' + ')}
      </Text>
      <Row gap="xs">
        <Icon icon={ShieldCheck} color="ok" size={16} />
        <Text variant="secondary" weight={600} color="ok">
          {text.mostYouPay(money(estimate.holdCents))}
        </Text>
      </Row>
    </Column>
  );
}
