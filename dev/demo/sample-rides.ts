import type { PaymentMethod } from '@resort-taxi/domain/contract/config.ts';
import { accounts, type SeededDriver, type SeededPerson } from '../accounts.ts';

export interface SampleRide {
  daysAgo: number;
  /** Town time. */
  time: string;
  rider: SeededPerson;
  driver: SeededDriver;
  /** Labels of bundled places. */
  from: string;
  to: string;
  paymentMethod: PaymentMethod;
  rating?: number;
}

const { rider, driver1, driver2, driver3 } = accounts;
const visitor = { email: 'visitor@example.com', name: 'Hannah Berg' };

/** Oldest first. */
// prettier-ignore
export const sampleRides: [SampleRide, ...SampleRide[]] = [
  { daysAgo: 4, time: '15:40', rider, driver: driver1, from: 'Fairmont Chateau Whistler', to: 'Meadow Park Sports Centre', paymentMethod: 'driver', rating: 5 },
  { daysAgo: 3, time: '08:15', rider: visitor, driver: driver2, from: 'HI Whistler', to: 'Village Gondola', paymentMethod: 'card', rating: 5 },
  { daysAgo: 2, time: '17:05', rider, driver: driver2, from: 'Olympic Plaza', to: 'Nesters Mall', paymentMethod: 'card', rating: 4 },
  { daysAgo: 2, time: '23:20', rider: visitor, driver: driver3, from: 'Olympic Plaza', to: 'HI Whistler', paymentMethod: 'driver' },
  { daysAgo: 1, time: '18:45', rider, driver: driver2, from: 'Fairmont Chateau Whistler', to: 'Nita Lake Lodge', paymentMethod: 'card' },
];
