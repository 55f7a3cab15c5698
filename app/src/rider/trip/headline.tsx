import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { isActive, SEARCH_SECONDS } from '@resort-taxi/domain/trip.ts';
import type { ReactNode } from 'react';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Announcer } from '../../ui/announcer.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { LogoMark } from '../../ui/logo.tsx';
import { ProgressRing } from '../../ui/progress-ring.tsx';
import { Text } from '../../ui/text.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { ChangeStopButton } from '../change-stop/change-stop-button.tsx';
import { waitlistText } from '../waiting-list/text.ts';
import { liveText } from './text.ts';

function useHeadline(trip: Trip): [title: string, hint: string | null] {
  const text = useText(liveText);
  const waitlist = useText(waitlistText);
  const format = useFormat();
  const eta = trip.etaSeconds === null ? null : format.wait(trip.etaSeconds);
  const meetAt = text.meetAt(trip.pickup.label);
  switch (trip.status) {
    case 'requested':
      if (trip.waitlistEndsAt)
        return [waitlist.title, waitlist.hint(format.time(trip.waitlistEndsAt))];
      return [text.finding, text.findingHint(format.duration(SEARCH_SECONDS))];
    case 'accepted':
    case 'arriving':
      return [text[trip.status](eta), meetAt];
    case 'arrived':
      return [text.arrived, meetAt];
    case 'in_progress':
    case 'completed':
      return [text.inProgress(eta), trip.dropoff && text.headingTo(trip.dropoff.label)];
    case 'no_driver':
      return [text.noDriver, trip.waitlistEndsAt ? waitlist.endedHint : text.noDriverHint];
    case 'cancelled':
      return [text.driverCancelled, text.driverCancelledHint];
  }
}

export function Headline({ trip }: { trip: Trip }): ReactNode {
  const text = useText(liveText);
  const { status } = useText(tripText);
  const { isShort } = useBreakpoints();
  const [title, hint] = useHeadline(trip);
  return (
    <Row>
      <Column fill gap="xs">
        <Text variant={isShort ? 'heading' : 'title'} heading={1}>
          {title}
        </Text>
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      </Column>
      {trip.status === 'requested' && (
        <ProgressRing label={text.searching}>
          <LogoMark size={34} />
        </ProgressRing>
      )}
      {isActive(trip.status) && <ChangeStopButton trip={trip} />}
      {/* Each stage is said once; the title would interrupt with every minute of the ETA. */}
      <Announcer message={text.statusIs(status[trip.status])} />
    </Row>
  );
}
