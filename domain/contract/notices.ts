import { z } from 'zod';
import { byId, id, instant, page, pageQuery, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';

export const NOTICES_TOPIC = 'notices';
export const MAX_NOTICE_LENGTH = 200;
export const MAX_NOTICE_DAYS = 90;
export const MAX_ACTIVE_NOTICES = 5;

export const noticeAudiences = ['riders', 'drivers', 'both'] as const;
export type NoticeAudience = (typeof noticeAudiences)[number];

export const newNoticeSchema = z.object({
  id,
  audience: z.enum(noticeAudiences),
  text: text(MAX_NOTICE_LENGTH).min(1),
  /** Replaces `text` for users whose language is French, unless it is empty. */
  frenchText: text(MAX_NOTICE_LENGTH).default(''),
  endsAt: instant,
});
export type NewNotice = z.infer<typeof newNoticeSchema>;

const noticeSchema = z.object({
  id,
  number: z.int(),
  audience: z.enum(noticeAudiences),
  text: z.string(),
  frenchText: z.string(),
  postedAt: instant,
  /** Moves earlier when an agent ends the notice. */
  endsAt: instant,
});
export type Notice = z.infer<typeof noticeSchema>;

const topics = [NOTICES_TOPIC];

export const noticeRoutes = {
  listActive: route({
    method: 'GET',
    path: '/v1/notices',
    summary: 'The active notices for the caller’s role, newest first; for an agent, all of them',
    access: roles,
    response: page(noticeSchema),
    topics,
  }),
  listEnded: route({
    method: 'GET',
    path: '/v1/notices/ended',
    summary: 'The notices that have ended, newest first',
    access: ['agent'],
    query: pageQuery,
    response: page(noticeSchema),
    topics,
  }),
  post: route({
    method: 'POST',
    path: '/v1/notices',
    summary: 'Show a notice on riders’ or drivers’ home screens until its end time',
    access: ['agent'],
    body: newNoticeSchema,
    response: noticeSchema,
    topics,
  }),
  end: route({
    method: 'POST',
    path: '/v1/notices/:id/end',
    summary: 'End a notice now',
    access: ['agent'],
    params: byId,
    response: noticeSchema,
    topics,
  }),
};

export const noticeRefusals = refusals({
  invalid_notice_end: {
    status: 422,
    en: `Choose an end time in the next ${MAX_NOTICE_DAYS} days`,
    fr: `Choisissez une heure de fin dans les ${MAX_NOTICE_DAYS} prochains jours`,
  },
  too_many_notices: {
    status: 409,
    en: `${MAX_ACTIVE_NOTICES} notices are already showing. End one first`,
    fr: `${MAX_ACTIVE_NOTICES} avis sont déjà affichés. Retirez-en un d’abord`,
  },
});
