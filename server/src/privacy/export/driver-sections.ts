import { selectInstant } from '../../reports/town-dates.ts';
import type { ExportSections } from './section.ts';

const POSITION_PAGE_SIZE = 5000;

export const driverSections: ExportSections = {
  driverProfiles: ({ db }, user) =>
    db.selectFrom('drivers').selectAll().where('userId', '=', user.id).execute(),

  shifts: ({ db }, user) =>
    db
      .selectFrom('shifts')
      .select(['plate', 'startedAt', 'endedAt'])
      .where('driverId', '=', user.id)
      .orderBy('id')
      .execute(),

  // Without the passengers' names, stops and ratings, which are their data.
  drivenTrips: ({ db }, user) =>
    db
      .selectFrom('trips')
      .leftJoin('receipts', 'receipts.tripId', 'trips.id')
      .select(['trips.number', 'status', 'acceptedFrom', 'distanceKm', 'totalCents'])
      .select([
        selectInstant('acceptedAt').as('acceptedAt'),
        selectInstant<string | null>('startedAt').as('startedAt'),
        selectInstant<string | null>('endedAt').as('endedAt'),
      ])
      .select((row) =>
        row
          .case()
          .when('cancelledBy', '=', 'driver')
          .then(row.ref('cancelReason'))
          .end()
          .as('cancelReason'),
      )
      .where('driverId', '=', user.id)
      .orderBy('trips.number')
      .execute(),

  async *documents({ db }, user) {
    const ownDocuments = db.selectFrom('driverDocuments').where('driverId', '=', user.id);
    // One query per document, because each can be 10 MB.
    for (const { id } of await ownDocuments.select('id').orderBy('uploadedAt').execute()) {
      const document = await ownDocuments.selectAll().where('id', '=', id).executeTakeFirst();
      if (!document) continue;
      const { content, ...metadata } = document;
      yield { ...metadata, contentBase64: content.toString('base64') };
    }
  },

  async *positions({ db }, user) {
    let cursor: string | undefined = new Date(0).toISOString();
    while (cursor) {
      const fixes: { at: string }[] = await db
        .selectFrom('fixes')
        .select([selectInstant('at').as('at'), 'lat', 'lng', 'accuracyM', 'speedMps'])
        .where('driverId', '=', user.id)
        .where('at', '>', new Date(cursor))
        .orderBy('fixes.at')
        .limit(POSITION_PAGE_SIZE)
        .execute();
      yield* fixes;
      cursor = fixes.at(-1)?.at;
    }
  },
};
