import type { Clock } from '@resort-taxi/server/platform/context.ts';

export const clock: Clock = { now: () => new Date() };
