import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { Needs } from '@resort-taxi/domain/needs.ts';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dog from 'lucide-react-native/icons/dog';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Users from 'lucide-react-native/icons/users';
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
    { icon: Users, label: text.riders(needs.passengers) },
    needs.skis && { icon: MountainSnow, label: text.skis },
    needs.wheelchair && { icon: Accessibility, label: text.wheelchair },
    needs.serviceAnimal && { icon: Dog, label: text.serviceAnimal },
    { icon: paymentMethod === 'card' ? CreditCard : Banknote, label: text.payment[paymentMethod] },
  ].filter((fact) => !!fact);
}
