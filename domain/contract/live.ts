import { z } from 'zod';
import type { TripStatus } from '../trip.ts';
import type { Offer } from './dispatch.ts';
import { id } from './fields.ts';
import { shareToken, type SharedTrip } from './sharing.ts';
import { uploadSchema, type UploadResult } from './tracking.ts';
import type { Position, Trip } from './trip.ts';

export const LIVE_PATH = '/v1/live';
/** The server speaks at least this often, so a silence of twice as long means a dead connection. */
export const HEARTBEAT_SECONDS = 4;

/** A `changed` message with this topic means that anything may have changed. */
export const EVERY_TOPIC = '*';

export const closeCodes = {
  badMessage: 4400,
  /** The session has ended, or the share link is no longer valid. */
  signedOut: 4401,
  /** The user's role or rights changed. Connect again and reread everything. */
  accountChanged: 4409,
  overLimit: 4429,
} as const;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    token: z.string().max(2000),
    after: z.int().min(0).optional(),
  }),
  /** Replaces `hello` for a share link's viewer, who has no session and sends nothing else. */
  z.object({ type: z.literal('viewer_hello'), token: shareToken }),
  z.object({ type: z.literal('watch'), tripId: id }),
  z.object({ type: z.literal('unwatch'), tripId: id }),
  /** Agents only: every cab's position, as `cabs` messages. */
  z.object({ type: z.literal('watch_fleet') }),
  z.object({ type: z.literal('unwatch_fleet') }),
  /** The app has shown everything up to `seq`, so none of it needs a push. */
  z.object({ type: z.literal('ack'), seq: z.int().min(0) }),
  /** The same as the positions route, without the cost of a request. */
  uploadSchema.extend({ type: z.literal('positions'), ref: z.int() }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

/** Something to tell the user, worded in their language. */
export interface Alert {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  href: string;
  /** Also the Android notification channel. */
  channel: 'offers' | 'trips' | 'messages' | 'emergencies';
}

/**
 * What is queued for each user. Only ids are stored: `trip`, `offer` and `alert` are filled in at
 * delivery from the state at that moment, so a message that was overtaken carries no alert.
 */
export type QueuedMessage = { seq: number; alert: Alert | null } & (
  | { type: 'trip_status'; tripId: string; status: TripStatus; trip: Trip | null }
  | { type: 'trip_changed' | 'driver_near'; tripId: string; trip: Trip | null }
  | { type: 'offer' | 'offer_ended'; tripId: string; offer: Offer | null }
  /** Anything else that is only an alert. `about` names its kind and `id` its subject. */
  | { type: 'news'; about: string; id: string }
);

export type PositionMessage = Position & {
  type: 'position';
  tripId: string;
  etaSeconds: number | null;
};

export type ServerMessage =
  | QueuedMessage
  | PositionMessage
  /** `seq` is the last number used for this user: the `after` of the next hello. */
  | { type: 'ready'; now: string; seq: number }
  | { type: 'heartbeat'; now: string }
  | { type: 'changed'; topic: string }
  | { type: 'cabs'; cabs: (Position & { driverId: string })[] }
  /** To a share link's viewer, on connection and after each change. */
  | { type: 'shared_trip'; trip: SharedTrip }
  | (UploadResult & { type: 'positions_stored'; ref: number })
  /** Answers a client message that was not carried out; a status of 500 or more is worth a retry. */
  | { type: 'refused'; status: number; code: string; message: string; ref?: number };
