import { supportRoutes, type NewThread } from '@resort-taxi/domain/contract/support.ts';
import { usePending, useRefused } from '../sync/use-outbox.ts';

export interface UnsentMessage {
  id: string;
  threadId: string;
  text: string;
  /** Set when this message opens its thread. */
  newThread?: NewThread;
  /** The server's reason for refusing it. Undefined while it is waiting to be sent. */
  refusalMessage?: string;
}

/** Support messages in the outbox. Refused ones are included, so that their text can be copied. */
export function useUnsentMessages(): UnsentMessage[] {
  const { create, sendMessage } = supportRoutes;
  const threadWrites = [...useRefused(create), ...usePending(create)];
  const messageWrites = [...useRefused(sendMessage), ...usePending(sendMessage)];
  return [
    ...threadWrites.map(({ input: { body }, refusal }) => ({
      id: body.id,
      threadId: body.id,
      text: body.text,
      newThread: body,
      refusalMessage: refusal?.message,
    })),
    ...messageWrites.map(({ input: { params, body }, refusal }) => ({
      ...body,
      threadId: params.id,
      refusalMessage: refusal?.message,
    })),
  ];
}
