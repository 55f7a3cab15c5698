import type { AttentionKind } from '@resort-taxi/domain/contract/attention.ts';
import type { AttentionItem, TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { useRouter } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileClock from 'lucide-react-native/icons/file-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Receipt from 'lucide-react-native/icons/receipt';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmergencyLocation } from '../../../safety/emergency-location.tsx';
import { useText } from '../../../text/language.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { IconTile, type Glyph } from '../../../ui/icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { space } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { ActionButton } from '../../parts/action-button.tsx';
import { CallButton } from '../../parts/call-button.tsx';
import { getAssignmentMode } from '../../trips/actions/assign-cab-dialog.tsx';
import { RetryCaptureButton } from '../../trips/actions/retry-capture-button.tsx';
import { tripActionText } from '../../trips/actions/text.ts';
import { agentTripText } from '../../trips/text.ts';
import { getItemHref } from './item-href.ts';
import { attentionText } from './text.ts';
import { useItemDescription } from './use-item-description.ts';

const kindIcons: Record<AttentionKind, Glyph> = {
  emergency: Siren,
  safety_thread: ShieldAlert,
  suspended_on_trip: ShieldAlert,
  cab_silent: WifiOff,
  cab_stalled: CarTaxiFront,
  reservation_no_driver: CalendarX,
  reservation_card_declined: CalendarX,
  reservation_rider_busy: CalendarX,
  no_driver: CarTaxiFront,
  thread_waiting: MessageCircle,
  payment_failed: CreditCard,
  unbilled_ride: Receipt,
  no_track: Receipt,
  fee_owing: Receipt,
  refund_due: Receipt,
  document_expiring: FileClock,
};

interface AttentionCardProps {
  item: AttentionItem;
  onAssignCab: (trip: TripSummary) => void;
  onClear: (item: AttentionItem) => void;
}

export function AttentionCard({ item, onAssignCab, onClear }: AttentionCardProps): ReactNode {
  const text = useText(attentionText);
  const actionText = useText(tripActionText);
  const { callDriver, callRider } = useText(agentTripText);
  const router = useRouter();
  const { title, details } = useItemDescription(item);
  const { kind, trip, person } = item;
  const href = getItemHref(item);
  const openSubject = href ? (): void => router.push(href) : undefined;

  function renderMainAction(): ReactNode {
    if (kind === 'payment_failed' && trip) return <RetryCaptureButton tripId={trip.id} />;
    if (kind === 'cab_silent' && trip?.driver?.phone) {
      return <CallButton label={callDriver} phone={trip.driver.phone} />;
    }
    if (kind === 'emergency' && person?.phone) {
      const label = person.role === 'driver' ? callDriver : callRider;
      return <CallButton label={label} phone={person.phone} />;
    }
    if ((kind === 'cab_stalled' || kind === 'no_driver') && trip) {
      const label = actionText[getAssignmentMode(trip.status)];
      return <ActionButton label={label} onPress={() => onAssignCab(trip)} />;
    }
    return openSubject && <ActionButton label={text.open} onPress={openSubject} />;
  }

  return (
    <Row wrap gap="xs" justify="flex-end" style={styles.card}>
      <Touchable role="link" disabled={!openSubject} onPress={openSubject} style={styles.summary}>
        <IconTile icon={kindIcons[kind]} tone="danger" size={40} />
        <Column fill>
          <Text variant="secondary" weight={600}>
            {title}
          </Text>
          <Text variant="caption" weight={500} color="muted">
            {details}
          </Text>
          {kind === 'emergency' && <EmergencyLocation emergencyId={item.subjectId} />}
        </Column>
      </Touchable>
      <Row gap="xs">
        {renderMainAction()}
        <IconButton
          icon={X}
          label={text.clearItem(title)}
          color="muted"
          size={44}
          onPress={() => onClear(item)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 230,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});
