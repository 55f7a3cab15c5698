import { noticeRoutes } from '@resort-taxi/domain/contract/notices.ts';
import type { Feature } from '../platform/feature.ts';
import {
  announceExpiredNotices,
  endNotice,
  postNotice,
  selectExpiredNotices,
} from './change-notices.ts';
import { listActiveNotices, listEndedNotices } from './read-notices.ts';
import { migrations } from './tables.ts';

export const notices: Feature = {
  migrations,
  wire({ context, serve, sweep }) {
    serve(noticeRoutes.listActive, async ({ caller }) => ({
      items: await listActiveNotices(context, caller.role),
      next: null,
    }));
    serve(noticeRoutes.listEnded, ({ query }) => listEndedNotices(context, query));
    serve(noticeRoutes.post, ({ caller, body }) => postNotice(context, caller, body));
    serve(noticeRoutes.end, ({ caller, params }) => endNotice(context, caller, params.id));
    sweep(announceExpiredNotices, { whenAny: selectExpiredNotices });
  },
};
