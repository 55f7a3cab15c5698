import { randomUUID } from 'node:crypto';
import { supportRoutes } from '@resort-taxi/domain/contract/support.ts';

export const openThread = (customer, details = {}) =>
  customer.call(supportRoutes.create, {
    body: { id: randomUUID(), category: 'lost_item', text: 'I left my goggles', ...details },
  });

export const sendMessage = (author, thread, text, id = randomUUID()) =>
  author.call(supportRoutes.sendMessage, { params: { id: thread.id }, body: { id, text } });
