import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { Needs } from '@resort-taxi/domain/needs.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useNeedLabels } from '../ride-options/needs.ts';
import { useText } from '../text/language.tsx';
import type { Glyph } from '../ui/icon.tsx';
import { driverText } from './text.ts';

interface Ride extends Pick<Trip, 'paymentMethod'> {
  needs: Needs & { serviceAnimal?: boolean };
}

/** Who and what is coming aboard, and how they pay. */
export function useRideFacts({ needs, paymentMethod }: Ride): { icon: Glyph; label: string }[] {
  const text = useText(driverText);
  return [
    ...useNeedLabels(needs),
    { icon: paymentMethod === 'card' ? CreditCard : Banknote, label: text.payment[paymentMethod] },
  ];
}
