import type { DisplayedPaymentStatus } from '@resort-taxi/domain/receipt-wording.ts';
import type { TripStatus } from '@resort-taxi/domain/trip.ts';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import type { Glyph } from '../ui/icon.tsx';
import { Pill } from '../ui/pill.tsx';
import type { Tone } from '../ui/tokens.ts';
import { tripText } from './text.ts';

type Looks<Status extends string> = Record<Status, { tone: Tone; icon: Glyph }>;

const tripLooks: Looks<TripStatus> = {
  requested: { tone: 'warn', icon: Clock },
  accepted: { tone: 'accent', icon: Check },
  arriving: { tone: 'accent', icon: Navigation },
  arrived: { tone: 'solid', icon: MapPin },
  in_progress: { tone: 'neutral', icon: ArrowRight },
  completed: { tone: 'ok', icon: Check },
  cancelled: { tone: 'neutral', icon: X },
  no_driver: { tone: 'warn', icon: CircleAlert },
};

const paymentLooks: Looks<DisplayedPaymentStatus> = {
  none: { tone: 'warn', icon: CircleAlert },
  authorized: { tone: 'neutral', icon: Clock },
  captured: { tone: 'ok', icon: Check },
  failed: { tone: 'danger', icon: CircleAlert },
  paid_to_driver: { tone: 'ok', icon: Check },
  paid_to_company: { tone: 'ok', icon: Check },
  waived: { tone: 'neutral', icon: Check },
  refunded: { tone: 'neutral', icon: Undo2 },
};

export function StatusPill({ status, size }: { status: TripStatus; size?: 'small' }): ReactNode {
  return <Pill label={useText(tripText).status[status]} size={size} {...tripLooks[status]} />;
}

/** How a receipt stands. */
export function PaymentPill({ status }: { status: DisplayedPaymentStatus }): ReactNode {
  return <Pill label={useText(tripText).payment[status]} {...paymentLooks[status]} />;
}
