import { supportRoutes } from '@resort-taxi/domain/contract/support.ts';
import type { Feature } from '../platform/feature.ts';
import { createActionHandler } from '../platform/http/action-handler.ts';
import { listThreads, summarizeUnansweredThreads } from './list-threads.ts';
import {
  countUnreadReplies,
  describeReply,
  markRepliesRead,
  supportReplyMessage,
} from './replies.ts';
import { createThread, sendMessage } from './send-message.ts';
import { migrations } from './tables.ts';
import { closeThread, flagWaitingThreads, selectOverdueThreads } from './thread-status.ts';
import { viewThread } from './thread-view.ts';

export const support: Feature = {
  migrations,
  wire({ context, serve, sweep, live }) {
    serve(supportRoutes.create, async ({ caller, body }) => {
      await createThread(context, caller, body);
      return viewThread(context, caller, body.id);
    });
    serve(supportRoutes.sendMessage, createActionHandler(context, sendMessage, viewThread));
    serve(supportRoutes.close, async ({ caller, params, body }) => {
      await closeThread(context, caller, params.id, body.lastMessageId);
      return viewThread(context, caller, params.id);
    });
    serve(supportRoutes.markRead, ({ caller, params, body }) =>
      markRepliesRead(context, caller, params.id, body.lastMessageId),
    );

    serve(supportRoutes.list, ({ caller, query }) => listThreads(context, caller, query));
    serve(supportRoutes.get, ({ caller, params }) => viewThread(context, caller, params.id));
    serve(supportRoutes.unread, ({ caller }) => countUnreadReplies(context, caller.id));
    serve(supportRoutes.unanswered, () => summarizeUnansweredThreads(context));

    live.inbox.describe(supportReplyMessage, (reader, reply) =>
      describeReply(context, reader, reply),
    );
    sweep(flagWaitingThreads, { whenAny: selectOverdueThreads });
  },
};
