import { driverRoutes } from '@resort-taxi/domain/contract/driver.ts';
import type { LatLng } from '@resort-taxi/domain/geo.ts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../../device/context.ts';
import { RenewalReminders } from '../../documents/documents-link.tsx';
import { ActiveNotices } from '../../notices/active-notices.tsx';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { Banner } from '../../ui/banner.tsx';
import { useShift } from '../shift/context.ts';
import { StandAdviceCard } from '../stand-advice/stand-advice-card.tsx';
import { BlockedNotice, isDriverBlocked } from './blocked-notice.tsx';
import { BackgroundLocationDialog, LocationNeeded } from './location-notices.tsx';
import { OnlineSwitch } from './online-switch.tsx';
import { PromisedRides } from './promised-rides.tsx';
import { ShiftActions } from './shift-actions.tsx';
import { homeText } from './text.ts';
import { TodayTotals } from './today-totals.tsx';

export function HomeSheet({ cab }: { cab: LatLng | null }): ReactNode {
  const text = useText(homeText);
  const { notifications } = useDevice();
  const { duty } = useShift();
  const { isOnline, permission } = useStore(duty.state);
  const { data: status, error, refetch } = useRead(driverRoutes.status, {});
  const goOnline = useMutation({
    mutationFn: () => duty.goOnline(),
    // A phone shows one permission prompt at a time, so the next waits for this answer.
    onSuccess: () => duty.state.getState().isOnline && notifications.askPermission(),
  });

  if (!status) {
    return <QueryFallback query={{ error, refetch }} />;
  }

  const isBlocked = isDriverBlocked(status);

  function renderOfflineReason(): ReactNode {
    if (permission?.access === 'denied' || permission?.access === 'approximate') {
      return <LocationNeeded access={permission.access} />;
    }
    return (
      goOnline.error && (
        <Banner tone="danger" title={text.failed} message={goOnline.error.message} />
      )
    );
  }

  return (
    <>
      <OnlineSwitch
        isOnline={isOnline}
        breakStartedAt={status.breakStartedAt}
        isBusy={goOnline.isPending && !isOnline}
        isBlocked={isBlocked}
        onPress={() => (isOnline ? void duty.goOffline() : goOnline.mutate())}
      />
      {isOnline && <ShiftActions isOnBreak={Boolean(status.breakStartedAt)} />}
      <StandAdviceCard cab={cab} />
      {!isOnline && !isBlocked && renderOfflineReason()}
      {isBlocked ? <BlockedNotice status={status} /> : <RenewalReminders />}
      <ActiveNotices />
      {status.verification !== 'pending' && <TodayTotals isOnline={isOnline} />}
      <PromisedRides />
      {isOnline && goOnline.isSuccess && permission?.background === false && (
        <BackgroundLocationDialog onClose={goOnline.reset} />
      )}
    </>
  );
}
