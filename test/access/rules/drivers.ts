import { randomUUID } from 'node:crypto';
import { getDateInDays, samplePdf } from '../../support/documents.ts';
import { dropoff, pickup } from '../../support/rides.ts';
import {
  agents,
  allowOnly,
  drivers,
  partiesAndAgents,
  targetFixture,
  verifiedDrivers,
  sendBody,
} from './rule.ts';

const profile = {
  licenceNo: '7654321',
  cabNumber: 99,
  vehicleMake: 'Kia Carnival',
  vehicleColour: 'Blue',
  plate: 'NEW 099',
  seats: 6,
  hasSkiRack: true,
  hasRamp: false,
};
const targetDriver =
  (body = {}) =>
  (fixtures) => ({ params: { userId: fixtures.targetDriver.id }, body });

export const driverRules = {
  'GET /v1/driver/status': allowOnly(drivers),
  'PUT /v1/driver/status': allowOnly(
    verifiedDrivers,
    sendBody(() => ({ online: true })),
  ),
  'GET /v1/driver/today': allowOnly(drivers),
  'GET /v1/driver/offer': allowOnly(drivers),
  'GET /v1/driver/stand-advice': allowOnly(drivers),
  // A driver who is suspended after Start may finish the trip, which needs its fixes.
  'POST /v1/driver/positions': allowOnly(
    drivers,
    sendBody(() => ({ points: [] })),
  ),
  'POST /v1/driver/hails': allowOnly(
    verifiedDrivers,
    sendBody(() => ({ id: randomUUID(), pickup, dropoff })),
  ),

  'GET /v1/documents/:id/file': allowOnly(['driver', ...agents], targetFixture('document')),
  'GET /v1/driver-photos/:id': allowOnly(partiesAndAgents, targetFixture('photo')),
  'POST /v1/documents/:id/reject': allowOnly(
    agents,
    targetFixture('document', () => ({ reason: 'Blurred' })),
  ),
  'POST /v1/documents/:id/accept': allowOnly(agents, targetFixture('document')),
  'GET /v1/driver/documents': allowOnly(drivers),
  'POST /v1/driver/documents': allowOnly(drivers, ({ world }) => ({
    query: { id: randomUUID(), kind: 'licence', expiresOn: getDateInDays(world, 365) },
    file: samplePdf,
  })),

  'GET /v1/drivers': allowOnly(agents),
  'POST /v1/drivers': allowOnly(
    agents,
    sendBody(() => ({ ...profile, contact: `${randomUUID()}@example.com` })),
  ),
  'GET /v1/drivers/:userId': allowOnly(agents, targetDriver()),
  'PUT /v1/drivers/:userId': allowOnly(agents, targetDriver(profile)),
  'POST /v1/drivers/:userId/suspend': allowOnly(agents, targetDriver()),
  'POST /v1/drivers/:userId/verify': allowOnly(agents, targetDriver()),
};
