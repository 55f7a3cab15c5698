import type { ExportSections } from './section.ts';

export const accountSections: ExportSections = {
  sessions: ({ db }, user) =>
    db
      .selectFrom('sessions')
      .select((row) => ['expiresAt', row('pushToken', 'is not', null).as('hasPushToken')])
      .where('userId', '=', user.id)
      .execute(),

  cards: ({ db }, user) =>
    db
      .selectFrom('cards')
      .select(['brand', 'last4', 'removedAt'])
      .where('userId', '=', user.id)
      .execute(),

  savedPlaces: ({ db }, user) =>
    db
      .selectFrom('savedPlaces')
      .leftJoin('places', 'places.id', 'savedPlaces.placeId')
      .select(['savedPlaces.name', 'pin', 'places.label as listedPlace'])
      .where('userId', '=', user.id)
      .orderBy('savedPlaces.sequence')
      .execute(),

  supportMessages: ({ db }, user) =>
    db
      .selectFrom('supportMessages')
      .innerJoin('supportThreads', 'supportThreads.id', 'supportMessages.threadId')
      .select(['threadId', 'category', 'tripId', 'at', 'isFromAgent', 'text'])
      .where('supportThreads.userId', '=', user.id)
      .orderBy('number')
      .execute(),

  emergencies: ({ db }, user) =>
    db
      .selectFrom('emergencies')
      .select(['raisedAt', 'tripId', 'position'])
      .where('userId', '=', user.id)
      .orderBy('raisedAt')
      .execute(),

  // Without `reason`, which can name another person, such as a rider who complained.
  accountChanges: ({ db }, user) =>
    db
      .selectFrom('agentActions')
      .select(['at', 'action'])
      .where('subjectId', '=', user.id)
      .orderBy('id')
      .execute(),
};
