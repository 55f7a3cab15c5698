import { townDate } from '@resort-taxi/domain/time.ts';
import { useNow } from './use-now.ts';

const REFRESH_INTERVAL_MS = 60_000;

/** Today's town date as YYYY-MM-DD, by the server's clock. */
export function useTownDate(): string {
  return townDate(new Date(useNow(REFRESH_INTERVAL_MS)));
}
