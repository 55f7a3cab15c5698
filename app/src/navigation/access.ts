import { roles, type Role } from '@resort-taxi/domain/contract/route.ts';

export const homes: Record<Role, string> = { rider: '/ride', driver: '/drive', agent: '/agent' };

type ScreenAccess = 'public' | readonly Role[];

/** By the first part of a screen's address. Any other screen is for everyone who is signed in. */
const screens: Record<string, ScreenAccess> = {
  'sign-in': 'public',
  welcome: 'public',
  share: 'public',
  '+not-found': 'public',
  ride: ['rider'],
  book: ['rider'],
  reservations: ['rider'],
  trips: ['rider'],
  history: ['rider'],
  'saved-places': ['rider'],
  cards: ['rider'],
  drive: ['driver'],
  hail: ['driver'],
  documents: ['driver'],
  'driver-trips': ['driver'],
  support: ['rider', 'driver'],
  '(tabs)': ['rider', 'driver'],
  agent: ['agent'],
};

export function accessTo(routeName: string): ScreenAccess {
  return screens[routeName.replace(/\/.*/, '')] ?? roles;
}

/** Where to go once signed in: the link that was opened, if it is one of our own, else home. */
export function destination(next: unknown, role: Role): string {
  return typeof next === 'string' && /^\/\w/.test(next) ? next : homes[role];
}
