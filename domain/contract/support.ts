import { z } from 'zod';
import { byId, id, instant, nothing, page, pageQuery, text } from './fields.ts';
import { refusals } from './refusal.ts';
import { roles, route } from './route.ts';

export const SUPPORT_TOPIC = 'support';
export const REPLY_TARGET_MINUTES = 15;
/** An unanswered thread needs attention at this age, while the target can still be met. */
export const REPLY_WARNING_MINUTES = 12;
export const MAX_MESSAGE_LENGTH = 2000;

export const supportCategories = ['lost_item', 'fare', 'safety', 'other'] as const;
export type SupportCategory = (typeof supportCategories)[number];

/** In inbox order. An "open" thread is waiting for an agent's reply. */
export const threadStatuses = ['open', 'answered', 'closed'] as const;
export type ThreadStatus = (typeof threadStatuses)[number];

export const newMessageSchema = z.object({ id, text: text(MAX_MESSAGE_LENGTH).min(1) });
export type NewMessage = z.infer<typeof newMessageSchema>;

/** `id` identifies both the thread and its first message. */
export const newThreadSchema = newMessageSchema.extend({
  category: z.enum(supportCategories),
  tripId: id.nullish(),
});
export type NewThread = z.infer<typeof newThreadSchema>;

const messageSchema = z.object({
  id,
  text: z.string(),
  at: instant,
  isFromAgent: z.boolean(),
  /** Customers receive only an agent's first name. */
  authorName: z.string(),
});
export type SupportMessage = z.infer<typeof messageSchema>;

const threadSummarySchema = z.object({
  id,
  category: z.enum(supportCategories),
  status: z.enum(threadStatuses),
  tripId: id.nullable(),
  tripNumber: z.int().nullable(),
  /** The rider or driver who opened the thread. */
  customer: z.object({
    id,
    name: z.string(),
    role: z.enum(roles),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  }),
  createdAt: instant,
  /** The time of the oldest unanswered message. Null unless the status is "open". */
  waitingSince: instant.nullable(),
  lastMessage: messageSchema.pick({ text: true, at: true, isFromAgent: true }),
  /** Agent replies that the customer has not read. */
  unreadCount: z.int(),
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

const threadSchema = threadSummarySchema.extend({ messages: z.array(messageSchema) });
export type Thread = z.infer<typeof threadSchema>;

const unansweredSchema = z.object({
  threadCount: z.int(),
  /** The sequence number of the newest unanswered message, or 0. Every new message raises it. */
  lastMessageNumber: z.int(),
});
export type UnansweredSummary = z.infer<typeof unansweredSchema>;

const topics = [SUPPORT_TOPIC];

export const supportRoutes = {
  create: route({
    method: 'POST',
    path: '/v1/support/threads',
    summary: 'Open a support thread, optionally about one of the caller’s trips',
    access: ['rider', 'driver'],
    body: newThreadSchema,
    response: threadSchema,
    topics,
  }),
  list: route({
    method: 'GET',
    path: '/v1/support/threads',
    summary: 'The caller’s threads, newest first; for an agent, the inbox, oldest unanswered first',
    access: roles,
    query: pageQuery.extend({ status: z.enum(threadStatuses).optional() }),
    response: page(threadSummarySchema),
    topics,
  }),
  get: route({
    method: 'GET',
    path: '/v1/support/threads/:id',
    summary: 'One thread with its messages, oldest first',
    access: roles,
    params: byId,
    response: threadSchema,
    topics,
  }),
  sendMessage: route({
    method: 'POST',
    path: '/v1/support/threads/:id/messages',
    summary: 'Add a message, which reopens a closed thread',
    access: roles,
    params: byId,
    body: newMessageSchema,
    response: threadSchema,
    topics,
  }),
  markRead: route({
    method: 'POST',
    path: '/v1/support/threads/:id/read',
    summary: 'Mark the replies up to `lastMessageId` as read',
    access: ['rider', 'driver'],
    params: byId,
    body: z.object({ lastMessageId: id }),
    response: nothing,
    topics,
  }),
  close: route({
    method: 'POST',
    path: '/v1/support/threads/:id/close',
    summary: 'Close a thread, unless the customer has written after `lastMessageId`',
    access: ['agent'],
    params: byId,
    body: z.object({ lastMessageId: id.optional() }),
    response: threadSchema,
    topics,
  }),
  unread: route({
    method: 'GET',
    path: '/v1/support/unread',
    summary: 'The number of replies that the caller has not read',
    access: ['rider', 'driver'],
    response: z.object({ unreadCount: z.int() }),
    topics,
  }),
  unanswered: route({
    method: 'GET',
    path: '/v1/support/unanswered',
    summary: 'The number of threads that are waiting for an agent',
    access: ['agent'],
    response: unansweredSchema,
    topics,
  }),
};

export const supportRefusals = refusals({
  thread_full: {
    status: 409,
    en: 'This conversation is full. Start a new one',
    fr: 'Cette conversation est pleine. Commencez-en une nouvelle',
  },
  thread_has_new_message: {
    status: 409,
    en: 'A new message has just arrived. Read it before closing',
    fr: 'Un nouveau message vient d’arriver. Lisez-le avant de fermer',
  },
});
