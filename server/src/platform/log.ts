import { pino, type DestinationStream, type Logger } from 'pino';

const contact = /[\w.+-]{1,64}@[\w-]+\.[\w.-]+|\+\d{7,15}/g;

/**
 * Drivers and SDKs hang whole rows and requests on their errors and quote addresses in messages,
 * so only these fields are kept, with contacts blanked.
 */
function describeError(error: unknown): object {
  const { stack, code } = Object(error) as { stack?: string; code?: unknown };
  return { code, stack: (stack ?? String(error)).replace(contact, '[contact]') };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
