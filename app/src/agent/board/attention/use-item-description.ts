import type { AttentionItem } from '@resort-taxi/domain/contract/board.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import { useNamedPoint } from '../../../places/use-places.ts';
import { useNow } from '../../../sync/use-now.ts';
import { useFormat } from '../../../text/format.ts';
import { useText } from '../../../text/language.tsx';
import { attentionNames } from '../../parts/attention-names.ts';
import { getSecondsSince } from '../../parts/cab-state.ts';
import { formatPhone } from '../../../text/format-phone.ts';
import { joinDetails } from '../../parts/join-details.ts';
import { partsText } from '../../parts/text.ts';
import { agentTripText } from '../../trips/text.ts';
import { attentionText } from './text.ts';

const AGE_REFRESH_MS = 10_000;

export function useItemDescription(item: AttentionItem): { title: string; details: string } {
  const text = useText(attentionText);
  const { tripNumber } = useText(agentTripText);
  const { cabName, roles } = useText(partsText);
  const kindName = useText(attentionNames)[item.kind];
  const format = useFormat();
  const nowMs = useNow(AGE_REFRESH_MS);
  const cabPlace = useNamedPoint(item.cabPosition);
  const { kind, trip, person, reservation, cabPosition } = item;
  const driver = trip?.driver;

  function buildTitle(): string {
    if (kind === 'cab_silent' && driver && cabPosition) {
      const silence = format.duration(getSecondsSince(cabPosition.at, nowMs));
      return text.silentFor(driver.cabNumber, silence);
    }
    if (kind === 'cab_stalled' && driver) return text.stalled(driver.cabNumber);
    if (kind === 'payment_failed' || kind === 'fee_owing') {
      return joinDetails(kindName, format.money(item.owingCents));
    }
    const reporterRole = kind === 'emergency' && person && roles[person.role];
    return joinDetails(kindName, reporterRole, item.takenBy && text.takenBy(item.takenBy));
  }

  const isAboutCab = ['cab_silent', 'cab_stalled', 'suspended_on_trip'].includes(kind);
  const isEmergency = kind === 'emergency';
  const contact = isAboutCab ? driver : (person ?? trip?.rider);
  const ageSeconds = getSecondsSince(item.raisedAt, nowMs);
  const details = joinDetails(
    trip && tripNumber(trip.number),
    contact?.name,
    !isAboutCab && contact?.phone && formatPhone(contact.phone),
    isEmergency && driver && joinDetails(cabName(driver.cabNumber), driver.plate),
    (isAboutCab || isEmergency) && cabPlace && text.lastSeen(cabPlace.label),
    kind === 'no_driver' && trip?.pickup.label,
    reservation && joinDetails(format.time(reservation.pickupAt), reservation.pickup.label),
    !isAboutCab && (ageSeconds < MINUTE ? text.justNow : text.ago(format.duration(ageSeconds))),
  );
  return { title: buildTitle(), details };
}
