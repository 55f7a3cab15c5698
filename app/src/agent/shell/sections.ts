import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Radar from 'lucide-react-native/icons/radar';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { Glyph } from '../../ui/icon.tsx';
import type { shellText } from './text.ts';

export interface Section {
  name: keyof typeof shellText.en.sections;
  href: string;
  icon: Glyph;
  isForManagers?: boolean;
}

/** The number of items waiting for an agent, by section. */
export type SectionCounts = Partial<Record<Section['name'], number>>;

export const sections: Section[] = [
  { name: 'board', href: '/agent', icon: Radar },
  { name: 'bookings', href: '/agent/bookings', icon: CalendarDays },
  { name: 'trips', href: '/agent/trips', icon: Route },
  { name: 'support', href: '/agent/support', icon: MessageCircle },
  { name: 'drivers', href: '/agent/drivers', icon: CarTaxiFront },
  { name: 'notices', href: '/agent/notices', icon: Megaphone },
  { name: 'places', href: '/agent/places', icon: MapPin },
  { name: 'reports', href: '/agent/reports', icon: ChartColumn, isForManagers: true },
  { name: 'settings', href: '/agent/settings', icon: Settings, isForManagers: true },
  { name: 'team', href: '/agent/team', icon: Users, isForManagers: true },
  { name: 'deletions', href: '/agent/deletions', icon: UserX },
];

/** Returns the section's address for any page in it: "/agent/trips" for "/agent/trips/42". */
export function getSectionHref(pathname: string): string {
  return pathname.split('/', 3).join('/');
}
