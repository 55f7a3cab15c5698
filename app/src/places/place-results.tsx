import type { PlaceMatches } from '@resort-taxi/domain/places/place-search.ts';
import type { Stop } from '@resort-taxi/domain/service-area.ts';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { Banner } from '../ui/banner.tsx';
import { OutsideAreaBanner } from './outside-area-banner.tsx';
import { PlaceList, type PlaceListProps } from './place-list.tsx';
import { placesText } from './text.ts';

interface PlaceResultsProps extends Pick<PlaceListProps, 'from' | 'onChoose'> {
  matches: PlaceMatches;
  stop: Stop;
}

/** What a search found, or why it found nothing. */
export function PlaceResults({ matches, stop, ...list }: PlaceResultsProps): ReactNode {
  const text = useText(placesText);
  if (matches.onlyOutsideArea) return <OutsideAreaBanner stop={stop} />;
  if (matches.places.length === 0) {
    return <Banner tone="neutral" icon={SearchX} title={text.noMatch} message={text.noMatchHint} />;
  }
  return <PlaceList label={text.results} places={matches.places} {...list} />;
}
