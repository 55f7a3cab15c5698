import { generalRefusals, Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import type { Role } from '@resort-taxi/domain/contract/route.ts';
import { uploadPositionsRoute } from '@resort-taxi/domain/contract/tracking.ts';
import { HOUR } from '@resort-taxi/domain/time.ts';
import type { Feature } from '../platform/feature.ts';
import { send, type Peer } from '../platform/live/rooms.ts';
import { createIntake } from './intake.ts';
import { cabsMoved } from './position.ts';
import { migrations } from './tables.ts';
import { pruneFixes } from './tracks.ts';

const FLEET_ROOM = 'fleet';

function requireRole({ caller }: Peer, role: Role): void {
  if (caller.role !== role) throw new Refusal(generalRefusals.forbidden);
}

export const tracking: Feature = {
  migrations,
  wire({ context, serve, sweep, signals, live }) {
    const ingestPoints = createIntake(context);
    serve(uploadPositionsRoute, ({ caller, body }) => ingestPoints(caller.id, body.points));
    live.on('positions', async (peer, { points, ref }) => {
      requireRole(peer, 'driver');
      const { stored, rejected, seenAt, now } = await ingestPoints(peer.caller.id, points);
      send(peer, { type: 'positions_stored', ref, stored, rejected, seenAt, now });
    });

    live.on('watch_fleet', (peer) => {
      requireRole(peer, 'agent');
      live.rooms.join(peer, FLEET_ROOM);
    });
    live.on('unwatch_fleet', (peer) => live.rooms.leave(peer, FLEET_ROOM));
    signals.on(cabsMoved, (cabs) => live.rooms.send(FLEET_ROOM, { type: 'cabs', cabs }));

    sweep(pruneFixes, { everySeconds: HOUR });
  },
};
