import { configRoute, defaultConfig } from '@resort-taxi/domain/contract/config.ts';
import { startHailRoute } from '@resort-taxi/domain/contract/hails.ts';
import { quotedRouteSchema } from '@resort-taxi/domain/contract/quotes.ts';
import type { Sync } from '../../sync/create-sync.ts';
import type { Shift } from './create-shift.ts';
import { createHailDraft, type Hail } from './hail-draft.ts';

/** Starts the phone's meter and queues the hail, so it works without a connection. */
export async function startHail(sync: Sync, { job, fixes }: Shift, hail: Hail): Promise<void> {
  const at = (await fixes.markTap()).toISOString();
  if (job.isUnderWay()) return;

  const { quote, ...request } = hail;
  const { fareConfig } = sync.reads.peek(configRoute, {}) ?? defaultConfig;
  // Parsing drops the quote's amounts and path.
  const quotedRoute = quote && quotedRouteSchema.parse(quote);
  const body = { ...request, at, quotedRoute, tariff: fareConfig };
  await sync.outbox.add(startHailRoute, { body });
  job.startDraft(createHailDraft(hail, fareConfig, at));
  // The fix of the tap arrived before there was a trip to record it for.
  await job.record(fixes.state.getState().recentFixes);
}
