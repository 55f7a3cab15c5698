import { parsePhone } from '@resort-taxi/server/accounts/contact.ts';
import { createServe } from '@resort-taxi/server/platform/http/serve.ts';
import type { FastifyInstance } from 'fastify';
import { devRoutes } from '../contract.ts';
import { roadPath } from '../roads/road-path.ts';
import type { StandIns } from '../stand-ins/providers.ts';

export function serveDevRoutes(
  http: FastifyInstance,
  { mailbox, payments }: StandIns,
  advanceClock: (seconds: number) => Promise<Date>,
): void {
  const skipAuthentication = (): Promise<null> => Promise.resolve(null);
  const skipRateLimit = (): void => {};
  const serve = createServe(http, skipAuthentication, skipRateLimit);

  serve(devRoutes.messages, ({ query }) => {
    // A number's "+" arrives as a space unless the caller escaped it.
    const contact = parsePhone(query.to) ?? parsePhone(`+${query.to}`) ?? query.to.trim();
    return Promise.resolve({ items: mailbox.to(contact) });
  });
  serve(devRoutes.advanceClock, async ({ body }) => ({
    now: (await advanceClock(body.advanceSeconds)).toISOString(),
  }));
  serve(devRoutes.answerChallenge, ({ body }) =>
    Promise.resolve(payments.authenticate(body.clientSecret, body.passes)),
  );
  serve(devRoutes.roadPath, ({ body }) => Promise.resolve({ path: roadPath(body.from, body.to) }));
}
