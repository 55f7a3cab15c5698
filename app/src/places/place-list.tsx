import { metresBetween, type LatLng, type Place } from '@resort-taxi/domain/geo.ts';
import type { KnownPlace, PlaceKind } from '@resort-taxi/domain/places/known-place.ts';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import CableCar from 'lucide-react-native/icons/cable-car';
import Cross from 'lucide-react-native/icons/cross';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../text/format.ts';
import type { Glyph } from '../ui/icon.tsx';
import { ListDivider, ListRow } from '../ui/list-row.tsx';

const placeIcons: Record<PlaceKind, Glyph> = {
  lodging: BedDouble,
  lift: CableCar,
  street: Signpost,
  area: House,
  town: Building,
  airport: Plane,
  ferry: Ship,
  station: TrainFront,
  health: Cross,
  park: Trees,
  shop: ShoppingBag,
  attraction: Landmark,
  school: GraduationCap,
  other: MapPin,
};

/** A known place, or a spot that has only a label. */
export type ListedPlace = Place & Partial<KnownPlace>;

export interface PlaceListProps {
  label: string;
  places: readonly ListedPlace[];
  /** Each row says how far it lies from here, in a straight line. */
  from?: LatLng | null;
  onChoose: (place: Place) => void;
}

interface PlaceRowProps extends Pick<PlaceListProps, 'from' | 'onChoose'> {
  place: ListedPlace;
  hasDivider: boolean;
}

function PlaceRow({ place, from, hasDivider, onChoose }: PlaceRowProps): ReactNode {
  const format = useFormat();
  const { label, lat, lng, kind = 'other', area } = place;
  const distance = from && format.distance(metresBetween(from, place));
  return (
    <View role="listitem">
      {hasDivider && <ListDivider />}
      <ListRow
        icon={placeIcons[kind]}
        title={label}
        subtitle={[area, distance].filter(Boolean).join(' · ')}
        onPress={() => onChoose({ label, lat, lng })}
      />
    </View>
  );
}

export function PlaceList({ label, places, from, onChoose }: PlaceListProps): ReactNode {
  return (
    <View role="list" aria-label={label}>
      {places.map((place, index) => (
        // Keyed by index, so that a keystroke updates the rows instead of remounting them.
        <PlaceRow
          key={index}
          place={place}
          from={from}
          hasDivider={index > 0}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}
