import type { Offer } from '@resort-taxi/domain/contract/dispatch.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import type { ReactNode } from 'react';
import { ReservedTime } from '../../ride-options/reserved-time.tsx';
import { useNow } from '../../sync/use-now.ts';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { useAnnouncement } from '../../ui/announcement.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressRing } from '../../ui/progress-ring.tsx';
import { Stops } from '../../ui/stops.tsx';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { space } from '../../ui/tokens.ts';
import { useRideFacts } from '../use-ride-facts.ts';
import { requestText } from './text.ts';

const HURRY_SECONDS = 5;

function Countdown({ offer }: { offer: Offer }): ReactNode {
  const text = useText(requestText);
  const endsAt = Date.parse(offer.expiresAt);
  const wholeMs = endsAt - Date.parse(offer.offeredAt);
  const leftMs = Math.min(Math.max(endsAt - useNow(100), 0), wholeMs);
  const seconds = Math.ceil(leftMs / 1000);
  return (
    <ProgressRing
      label={text.timeLeft}
      size={88}
      progress={leftMs / wholeMs}
      color={seconds > HURRY_SECONDS ? 'accent' : 'danger'}
    >
      <Text variant="title" tabular maxFontSizeMultiplier={1.2}>
        {seconds}
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
        {text.seconds}
      </Text>
    </ProgressRing>
  );
}

export function RequestCard({ offer }: { offer: Offer }): ReactNode {
  const text = useText(requestText);
  const { noDestination } = useText(tripText);
  const { money, km, distance, duration } = useFormat();
  const { isShort } = useBreakpoints();
  const facts = useRideFacts(offer);
  const { estimate } = offer;
  const away = text.away(distance(offer.pickupDistanceKm * 1000));
  useAnnouncement(text.newRequest);

  return (
    <>
      <Row gap="md">
        <Column fill role="alert">
          <Text variant="row" color="accent" heading={1}>
            {text.newRequest}
          </Text>
          <Text variant="display">{estimate ? money(estimate.totalCents) : text.metered}</Text>
          {estimate && (
            <Text variant="secondary" color="muted">
              {estimate.approximate ? text.approximate : text.estimated}
            </Text>
          )}
        </Column>
        <Countdown offer={offer} />
      </Row>
      <ReservedTime ride={offer} />
      <Stops
        pickup={offer.pickup.label}
        pickupNote={`${away} · ${duration(offer.pickupMinutes * MINUTE)}`}
        dropoff={offer.dropoff?.label ?? noDestination}
        dropoffNote={
          estimate ? `${km(estimate.distanceKm)} · ${duration(estimate.minutes * MINUTE)}` : ''
        }
      />
      <Row wrap gap={isShort ? 'md' : 'gutter'} style={{ rowGap: space.sm }}>
        {facts.map(({ icon, label }) => (
          <Row key={label} gap={isShort ? 'xs' : 'sm'}>
            <Icon icon={icon} color="muted" size={20} />
            <Text variant={isShort ? 'secondary' : 'body'}>{label}</Text>
          </Row>
        ))}
      </Row>
    </>
  );
}
