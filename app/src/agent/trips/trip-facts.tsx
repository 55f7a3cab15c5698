import type { TripDetail } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { ReactNode } from 'react';
import { useFormat } from '../../text/format.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { expectedWaitText, useExpectedWait } from '../../trip/use-expected-wait.ts';
import { Row } from '../../ui/layout.tsx';
import { CallButton } from '../parts/call-button.tsx';
import { formatPhone } from '../../text/format-phone.ts';
import { DetailRows, type Detail } from '../parts/detail-rows.tsx';
import { joinDetails } from '../parts/join-details.ts';
import { Panel } from '../parts/panel.tsx';
import { agentTripText } from './text.ts';

/** The phone number has its own line, so that it never wraps at a hyphen. */
function formatPerson({ name, phone }: { name: string; phone: string | null }): string {
  return phone ? `${name}\n${formatPhone(phone)}` : name;
}

export function TripFacts({ detail: { trip, summary } }: { detail: TripDetail }): ReactNode {
  const text = useText(agentTripText);
  const { payDriver, cardEnding } = useText(tripText);
  const format = useFormat();
  const { expectedWait: expectedWaitLabel } = useText(expectedWaitText);
  const isSearching = trip.status === 'requested';
  const expectedWait = useExpectedWait(isSearching ? trip.id : null);
  const { rider, driver } = summary;
  const { needs, driver: cab } = trip;
  const details: Detail[] = [
    [text.rider, rider ? formatPerson(rider) : text.streetHail],
    [text.driver, driver && formatPerson(driver)],
    [
      text.cab,
      cab && joinDetails(String(cab.cabNumber), cab.plate, cab.vehicleMake, cab.vehicleColour),
    ],
    [text.reservedFor, trip.pickupAt && format.dateTime(trip.pickupAt)],
    [
      text.waitlistUntil,
      isSearching && trip.waitlistEndsAt ? format.time(trip.waitlistEndsAt) : null,
    ],
    [expectedWaitLabel, isSearching ? expectedWait.value : null],
    [
      text.needs,
      joinDetails(
        text.passengers(needs.passengers),
        needs.skis && text.skis,
        needs.wheelchair && text.wheelchair,
        needs.serviceAnimal && text.serviceAnimal,
      ),
    ],
    [text.note, needs.note],
    [text.estimate, trip.estimate && format.money(trip.estimate.totalCents)],
    [
      text.payment,
      trip.paymentMethod === 'driver' ? payDriver : trip.card && cardEnding(trip.card.last4),
    ],
    [text.cancelReason, trip.cancelReason],
    [text.rating, joinDetails(trip.rating !== null && `${trip.rating}/5`, trip.ratingComment)],
  ];
  return (
    <Panel title={text.details}>
      <DetailRows details={details} />
      {(rider?.phone ?? driver?.phone) && (
        <Row wrap>
          {rider?.phone && <CallButton label={text.callRider} phone={rider.phone} />}
          {driver?.phone && <CallButton label={text.callDriver} phone={driver.phone} />}
        </Row>
      )}
    </Panel>
  );
}
