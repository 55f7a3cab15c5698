import type { Glyph } from '@resort-taxi/app/ui/icon.tsx';
import type { Role } from '@resort-taxi/domain/contract/route.ts';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Headset from 'lucide-react-native/icons/headset';
import UserRound from 'lucide-react-native/icons/user-round';
import { accounts, type SeededPerson } from '../../accounts.ts';

export interface Pane {
  /** Also the name of its frame, which gives it storage of its own. */
  role: Role;
  title: string;
  icon: Glyph;
  account: SeededPerson;
  device: 'phone' | 'desktop';
  hint: string;
}

export const panes: Pane[] = [
  {
    role: 'rider',
    title: 'Rider',
    icon: UserRound,
    account: accounts.rider,
    device: 'phone',
    hint: 'You are at the Fairmont. Tap “Where to?”, choose Creekside and request the ride. A simulated cab will come.',
  },
  {
    role: 'driver',
    title: 'Driver',
    icon: CarTaxiFront,
    account: accounts.driver2,
    device: 'phone',
    hint: 'Go online to take the ride yourself. The simulated cabs then leave it to you.',
  },
  {
    role: 'agent',
    title: 'Agent',
    icon: Headset,
    account: accounts.agent,
    device: 'desktop',
    hint: 'Follow the ride on the live board, below the phones.',
  },
];
