import type { Context } from './context.ts';
import type { Serve } from './http/serve.ts';
import type { Jobs } from './jobs.ts';
import type { Live } from './live/live.ts';
import type { Signals } from './signals.ts';
import type { Sweeps } from './sweeps.ts';
import type { Migrations } from './tables.ts';

/** Everything that can set a feature's code running. */
export interface Wiring {
  context: Context;
  serve: Serve;
  sweep: Sweeps['add'];
  handleJob: Jobs['handle'];
  signals: Pick<Signals, 'on'>;
  live: Live;
}

export interface Feature {
  migrations?: Migrations;
  wire?(wiring: Wiring): void;
}
