import { Readable } from 'node:stream';
import type { User } from '@resort-taxi/domain/contract/accounts.ts';
import { privacyRefusals } from '@resort-taxi/domain/contract/privacy.ts';
import { Refusal } from '@resort-taxi/domain/contract/refusal.ts';
import { HOUR } from '@resort-taxi/domain/time.ts';
import { readUser } from '../../accounts/users.ts';
import type { Context } from '../../platform/context.ts';
import type { FileAnswer } from '../../platform/http/serve.ts';
import { takeQuota } from '../../platform/quota.ts';
import { accountSections } from './account-sections.ts';
import { readBookings } from './bookings-section.ts';
import { driverSections } from './driver-sections.ts';
import type { ExportSections } from './section.ts';

const exportQuota = { limit: 5, windowSeconds: HOUR };
/** Each chunk of the response costs a call to the compressor's thread. */
const MIN_CHUNK_LENGTH = 64 * 1024;

/** Yields one JSON object, an item per line. A driver's positions are too many to hold in memory. */
async function* generateJson(context: Context, user: User): AsyncGenerator<string> {
  const sections: ExportSections = {
    ...accountSections,
    bookings: readBookings,
    ...(user.role === 'driver' && driverSections),
  };
  yield `{\n"exportedAt": ${JSON.stringify(context.clock.now())},\n"account": ${JSON.stringify(user)}`;
  for (const [name, readSection] of Object.entries(sections)) {
    let chunk = `,\n"${name}": [`;
    let separator = '';
    for await (const item of await readSection(context, user)) {
      chunk += `${separator}\n  ${JSON.stringify(item)}`;
      separator = ',';
      if (chunk.length < MIN_CHUNK_LENGTH) continue;
      yield chunk;
      chunk = '';
    }
    yield `${chunk}\n]`;
  }
  yield '\n}\n';
}

export async function exportUserData(context: Context, userId: string): Promise<FileAnswer> {
  if (!(await takeQuota(context, { key: `data export ${userId}`, ...exportQuota }))) {
    throw new Refusal(privacyRefusals.too_many_exports);
  }
  const user = await readUser(context, userId);
  return {
    contentType: 'application/json; charset=utf-8',
    filename: 'my-data.json',
    content: Readable.from(generateJson(context, user), { objectMode: false }),
  };
}
