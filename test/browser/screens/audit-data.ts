import { randomUUID } from 'node:crypto';
import { noticeRoutes } from '@resort-taxi/domain/contract/notices.ts';
import { getTimeAfter, skiVan } from '../../support/bookings.ts';
import { cards, dropoff, pickup } from '../../support/rides.ts';

// Realistic values that are long enough to wrap on a small phone.

export const longJourney = {
  pickup: { ...pickup, label: 'Four Seasons Resort and Residences Whistler' },
  dropoff: { ...dropoff, label: 'Nicklaus North Golf Course and Table Nineteen' },
  needs: { passengers: 4, skis: true, note: 'By the ski valet, two children with us' },
};

export const createRider = (world, details = {}) =>
  world.rider({
    name: 'Marie-Christine Beauchamp-Villeneuve',
    email: 'marie-christine.beauchamp-villeneuve@example.com',
    card: cards.good,
    ...details,
  });

export const createDriver = (world, details = {}) =>
  world.driver({
    name: 'Harjinderpal Singh Dhaliwal',
    at: pickup,
    cab: { ...skiVan, hasRamp: true, vehicleMake: 'Chrysler Grand Caravan' },
    ...details,
  });

export const postNotice = (world, agent) =>
  agent.call(noticeRoutes.post, {
    body: {
      id: randomUUID(),
      audience: 'both',
      text: 'Highway 99 is down to one lane at Brandywine. Allow 20 more minutes.',
      endsAt: getTimeAfter(world, 240),
    },
  });
