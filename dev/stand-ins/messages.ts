import type { Delivery, Mail, MailProvider, SmsProvider } from '@resort-taxi/server/providers.ts';

export interface SentMessage {
  channel: 'email' | 'sms';
  text: string;
  subject?: string;
  attachments?: Mail['attachments'];
}

type Listener = (to: string, message: SentMessage) => void;

export interface Mailbox {
  /** What was sent to an e-mail address or an E.164 number, oldest first. */
  to(contact: string): SentMessage[];
  /** Answers a function that stops listening. */
  listen(listener: Listener): () => void;
}

export interface MessageStandIns {
  mail: MailProvider;
  sms: SmsProvider;
  mailbox: Mailbox;
}

/** Mail and SMS that go no further than a mailbox in memory. */
export function createMessageStandIns(): MessageStandIns {
  const messages = new Map<string, SentMessage[]>();
  const listeners = new Set<Listener>();

  const mailbox: Mailbox = {
    to: (contact) => messages.get(contact.toLowerCase()) ?? [],
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  function deliver(to: string, message: SentMessage): Promise<Delivery> {
    messages.set(to.toLowerCase(), [...mailbox.to(to), message]);
    for (const listener of listeners) listener(to, message);
    return Promise.resolve('sent');
  }

  return {
    mail: { send: ({ to, ...mail }) => deliver(to, { channel: 'email', ...mail }) },
    sms: { send: ({ to, text }) => deliver(to, { channel: 'sms', text }) },
    mailbox,
  };
}
