import { setup, transition } from 'xstate';
import type { TripStatus } from './trip.ts';

export type TripStep =
  'accept' | 'set_off' | 'arrive' | 'start' | 'end' | 'cancel' | 'void' | 'give_up';

const tripMachine = setup({ types: { events: {} as { type: TripStep } } }).createMachine({
  id: 'trip',
  initial: 'requested',
  states: {
    requested: { on: { accept: 'accepted', cancel: 'cancelled', give_up: 'no_driver' } },
    accepted: { on: { set_off: 'arriving', cancel: 'cancelled' } },
    arriving: { on: { arrive: 'arrived', cancel: 'cancelled' } },
    arrived: { on: { start: 'in_progress', cancel: 'cancelled' } },
    // Only a street hail is voided: it has no earlier state in which to cancel.
    in_progress: { on: { end: 'completed', void: 'cancelled' } },
    completed: { type: 'final' },
    cancelled: { type: 'final' },
    no_driver: { type: 'final' },
  },
});

/** The status that a step leads to, or null where the step is not allowed. */
export function statusAfter(status: TripStatus, step: TripStep): TripStatus | null {
  const [next] = transition(tripMachine, tripMachine.resolveState({ value: status }), {
    type: step,
  });
  return next.value === status ? null : next.value;
}
