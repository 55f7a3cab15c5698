import { accounts } from './accounts/feature.ts';
import { alerts } from './alerts/feature.ts';
import { attention } from './attention/feature.ts';
import { audit } from './audit/feature.ts';
import { billing } from './billing/feature.ts';
import { board } from './board/feature.ts';
import { bookings } from './bookings/feature.ts';
import { calls } from './calls/feature.ts';
import { config } from './config/feature.ts';
import { dispatch } from './dispatch/feature.ts';
import { documents } from './documents/feature.ts';
import { drivers } from './drivers/feature.ts';
import { fleet } from './fleet/feature.ts';
import { hails } from './hails/feature.ts';
import { notices } from './notices/feature.ts';
import { places } from './places/feature.ts';
import type { Feature } from './platform/feature.ts';
import { positioning } from './positioning/feature.ts';
import { privacy } from './privacy/feature.ts';
import { receipts } from './receipts/feature.ts';
import { safety } from './safety/feature.ts';
import { reports } from './reports/feature.ts';
import { savedPlaces } from './saved-places/feature.ts';
import { settings } from './settings/feature.ts';
import { sharing } from './sharing/feature.ts';
import { staff } from './staff/feature.ts';
import { stops } from './stops/feature.ts';
import { support } from './support/feature.ts';
import { tracking } from './tracking/feature.ts';
import { trips } from './trips/feature.ts';
import { waitingList } from './waiting-list/feature.ts';

/** A feature imports only those above it, and reaches those below by job or signal. */
export const features: Feature[] = [
  config,
  accounts,
  alerts,
  audit,
  settings,
  places,
  savedPlaces,
  attention,
  documents,
  drivers,
  tracking,
  billing,
  trips,
  receipts,
  sharing,
  calls,
  stops,
  safety,
  dispatch,
  waitingList,
  bookings,
  positioning,
  support,
  notices,
  hails,
  fleet,
  reports,
  staff,
  privacy,
  board,
];
