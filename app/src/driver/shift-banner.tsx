import LocateOff from 'lucide-react-native/icons/locate-off';
import { useEffect, type ReactNode } from 'react';
import { useSync } from '../sync/context.ts';
import { useNow } from '../sync/use-now.ts';
import { usePendingCount } from '../sync/use-outbox.ts';
import { useText } from '../text/language.tsx';
import { ReconnectingBanner } from '../trip/reconnecting-banner.tsx';
import { Banner } from '../ui/banner.tsx';
import { useShift } from './shift/context.ts';
import { whyUnseen } from './shift/why-unseen.ts';
import { driverText } from './text.ts';

/** Says so when dispatch cannot see the cab, and why. */
export function ShiftBanner({ isOnTrip }: { isOnTrip: boolean }): ReactNode {
  const text = useText(driverText);
  const shift = useShift();
  const savedCount = usePendingCount();
  const reason = whyUnseen(useSync(), shift, useNow());

  // A browser's permission can be withdrawn without the page ever leaving the screen.
  useEffect(() => shift.duty.checkPermission(), [shift, reason]);

  if (!reason) return <ReconnectingBanner message={savedCount > 0 ? text.saved(savedCount) : ''} />;
  return (
    <Banner
      icon={LocateOff}
      title={isOnTrip ? text.notTracked : text.noRequests}
      message={text.unseen[reason]}
    />
  );
}
