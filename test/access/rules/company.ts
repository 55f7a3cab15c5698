import { randomUUID } from 'node:crypto';
import { defaultTariff } from '@resort-taxi/domain/fare.ts';
import { chalet } from '../../support/places.ts';
import { buildNoticeBody } from '../fixtures.ts';
import {
  agents,
  allowOnly,
  everyone,
  managers,
  signedIn,
  targetFixture,
  sendBody,
} from './rule.ts';

export const companyRules = {
  'GET /health': allowOnly(everyone),
  'GET /v1/openapi.json': allowOnly(everyone),
  'GET /v1/config': allowOnly(everyone),
  'PATCH /v1/config': allowOnly(
    managers,
    sendBody(() => ({
      company: { name: 'Resort Taxi', gstNumber: '123456789 RT0001', phone: '604 938 0100' },
      fareConfig: defaultTariff,
      reason: 'New rates',
    })),
  ),
  'GET /v1/config/tariff-changes': allowOnly(managers),

  'GET /v1/board': allowOnly(agents),
  'GET /v1/attention': allowOnly(agents),
  'POST /v1/attention/:id/take': allowOnly(agents, targetFixture('attentionItem')),
  'POST /v1/attention/:id/clear': allowOnly(agents, targetFixture('attentionItem')),

  'GET /v1/agents': allowOnly(managers),
  'POST /v1/agents': allowOnly(
    managers,
    sendBody(() => ({ contact: `${randomUUID()}@example.com` })),
  ),
  'PATCH /v1/agents/:id': allowOnly(
    managers,
    targetFixture('targetAgent', () => ({ isManager: false })),
  ),
  'POST /v1/agents/:id/remove': allowOnly(managers, targetFixture('targetAgent')),
  'GET /v1/agent-actions': allowOnly(managers),

  'GET /v1/notices': allowOnly(signedIn),
  'GET /v1/notices/ended': allowOnly(agents),
  'POST /v1/notices': allowOnly(
    agents,
    sendBody(({ world }) => buildNoticeBody(world)),
  ),
  'POST /v1/notices/:id/end': allowOnly(agents, targetFixture('notice')),

  'GET /v1/places': allowOnly(signedIn),
  'GET /v1/places/version': allowOnly(signedIn),
  'GET /v1/places/retired': allowOnly(agents),
  'GET /v1/places.csv': allowOnly(agents),
  'GET /v1/places/:id': allowOnly(agents, targetFixture('place')),
  'POST /v1/places': allowOnly(
    agents,
    sendBody(() => ({ ...chalet, id: randomUUID(), label: randomUUID() })),
  ),
  'PUT /v1/places/:id': allowOnly(
    agents,
    targetFixture('place', () => chalet),
  ),
  'POST /v1/places/:id/retire': allowOnly(agents, targetFixture('place')),
  'POST /v1/places/:id/restore': allowOnly(agents, targetFixture('place')),
  'POST /v1/places/import': allowOnly(managers, () => ({
    file: 'label,lat,lng\nHut,50.1,-122.95',
  })),
};

const query = { from: '2027-01-01', to: '2027-01-31' };
const reportRule = allowOnly(managers, () => ({ query }));
const statementRule = allowOnly(['driver', 'manager'], ({ actors }) => ({
  params: { id: actors.driver.id },
  query,
}));

export const reportRules = {
  'GET /v1/drivers/:id/statement': statementRule,
  'GET /v1/drivers/:id/statement.csv': statementRule,
  'GET /v1/reports/revenue': reportRule,
  'GET /v1/reports/revenue.csv': reportRule,
  'GET /v1/reports/receipts': reportRule,
  'GET /v1/reports/receipts.csv': reportRule,
  'GET /v1/reports/credit-notes': reportRule,
  'GET /v1/reports/credit-notes.csv': reportRule,
  'GET /v1/reports/drivers': reportRule,
  'GET /v1/reports/drivers.csv': reportRule,
  'GET /v1/reports/waits': reportRule,
  'GET /v1/reports/waits.csv': reportRule,
  'GET /v1/reports/unserved': reportRule,
  'GET /v1/reports/unserved.csv': reportRule,
  'GET /v1/reports/trips': reportRule,
  'GET /v1/reports/trips.csv': reportRule,
  'GET /v1/reports/shifts': reportRule,
  'GET /v1/reports/shifts.csv': reportRule,
};
