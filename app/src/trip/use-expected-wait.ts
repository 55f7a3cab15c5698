import { expectedWaitRoute } from '@resort-taxi/domain/contract/waiting-list.ts';
import { catalogue } from '@resort-taxi/domain/language.ts';
import { MINUTE } from '@resort-taxi/domain/time.ts';
import { useRead } from '../sync/use-read.ts';
import { useFormat } from '../text/format.ts';
import { useText } from '../text/language.tsx';

const REFETCH_INTERVAL_MS = 20_000;

export const expectedWaitText = catalogue({
  en: {
    expectedWait: 'Expected wait',
    estimating: 'Estimating…',
    estimate: (duration: string) => `About ${duration}`,
    noEstimate: 'No estimate',
    noEstimateHint: 'No cab on duty now is likely to take your ride within an hour.',
    failedHint: 'We can’t check right now, and will try again.',
  },
  fr: {
    expectedWait: 'Attente prévue',
    estimating: 'Estimation…',
    estimate: (duration) => `Environ ${duration}`,
    noEstimate: 'Aucune estimation',
    noEstimateHint:
      'Aucun taxi en service ne devrait pouvoir prendre votre course d’ici une heure.',
    failedHint: 'Impossible de vérifier pour l’instant. Nous réessaierons.',
  },
});

/** The expected wait as display text. A null `tripId` disables the request. */
export function useExpectedWait(tripId: string | null): { value: string; hint?: string } {
  const text = useText(expectedWaitText);
  const format = useFormat();
  const { data, error } = useRead(expectedWaitRoute, tripId ? { params: { id: tripId } } : null, {
    refetchInterval: REFETCH_INTERVAL_MS,
    keepPrevious: true,
  });
  // A stale estimate would mislead, so an error takes precedence over cached data.
  if (error) return { value: text.noEstimate, hint: text.failedHint };
  if (!data) return { value: text.estimating };
  if (data.minutes === null) return { value: text.noEstimate, hint: text.noEstimateHint };
  return { value: text.estimate(format.duration(data.minutes * MINUTE)) };
}
