import { accountRules } from './accounts.ts';
import { companyRules, reportRules } from './company.ts';
import { driverRules } from './drivers.ts';
import { allowOnly, signedIn } from './rule.ts';
import { billingRules, bookingRules, tripRules } from './trips.ts';

/**
 * Who may call each route, stated independently of the contract. Requests run in this order on one
 * set of fixtures, so a route that destroys a fixture comes after the routes that need it.
 */
export const accessRules = {
  ...tripRules,
  ...billingRules,
  ...bookingRules,
  ...driverRules,
  ...companyRules,
  ...reportRules,
  ...accountRules,
  'DELETE /v1/auth/session': allowOnly(signedIn),
};

export const readRules = Object.entries(accessRules).filter(([key]) => key.startsWith('GET '));
