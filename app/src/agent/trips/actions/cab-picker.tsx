import { boardRoutes, type TripSummary } from '@resort-taxi/domain/contract/board.ts';
import { metresBetween } from '@resort-taxi/domain/geo.ts';
import { cabFits } from '@resort-taxi/domain/needs.ts';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { QueryFallback } from '../../../sync/query-fallback.tsx';
import { useNow } from '../../../sync/use-now.ts';
import { useRead } from '../../../sync/use-read.ts';
import { useFormat } from '../../../text/format.ts';
import { useText } from '../../../text/language.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { getCabState } from '../../parts/cab-state.ts';
import { joinDetails } from '../../parts/join-details.ts';
import { RadioRow } from '../../parts/radio-row.tsx';
import { partsText } from '../../parts/text.ts';
import { tripActionText } from './text.ts';

const REFRESH_INTERVAL_MS = 5000;

interface CabPickerProps {
  trip: TripSummary;
  /** Adds an option with no driver id, which leaves the choice to dispatch. */
  hasNearestOption: boolean;
  driverId: string | null;
  onChange: (driverId: string | null) => void;
}

/** The free cabs that fit `trip`, nearest first. */
export function CabPicker({
  trip,
  hasNearestOption,
  driverId,
  onChange,
}: CabPickerProps): ReactNode {
  const text = useText(tripActionText);
  const { cabName, seatCount } = useText(partsText);
  const format = useFormat();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const board = useRead(boardRoutes.get, {}, { refetchInterval: REFRESH_INTERVAL_MS });
  if (!board.data) return <QueryFallback query={board} />;

  const cabOptions = board.data.cabs
    .filter((cab) => getCabState(cab, nowMs) === 'free' && cabFits(cab, trip.needs))
    .map((cab) => ({ cab, metres: metresBetween(cab.position ?? trip.pickup, trip.pickup) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ cab, metres }) => ({
      value: cab.driverId,
      title: joinDetails(cabName(cab.cabNumber), cab.name),
      subtitle: joinDetails(text.distanceAway(format.distance(metres)), seatCount(cab.seats)),
    }));
  const nearestOption = { value: null, title: text.nearestCab, subtitle: text.nearestCabHint };
  const options = hasNearestOption ? [nearestOption, ...cabOptions] : cabOptions;

  return (
    <>
      {options.length > 0 && (
        <ScrollView
          role="radiogroup"
          aria-label={text.freeCabs}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: 260 }}
        >
          {options.map(({ value, title, subtitle }) => (
            <RadioRow
              key={value ?? 'nearest'}
              title={title}
              subtitle={subtitle}
              isSelected={value === driverId}
              onPress={() => onChange(value)}
            />
          ))}
        </ScrollView>
      )}
      {cabOptions.length === 0 && <Banner title={text.noFreeCabs} message={text.noFreeCabsHint} />}
    </>
  );
}
