import { pino, type DestinationStream, type Logger } from 'pino';

const MAX_LINE_LENGTH = 1000;
const STACK_FRAME = /^ {4}at .*:\d+:\d+\)?$/;

/** Applied in order. */
const redactions: [pattern: RegExp, replacement: string][] = [
  [/[\w.'+-]{1,64}(@|%40)[\w-]+\.[\w.-]+|(\+|%2B)\d{7,15}/g, '[contact]'],
  // Push tokens, JWTs, then any long word with a digit, such as a share token or an API key.
  [/Expo\w*PushToken\[.*?\]|eyJ[\w.-]+|\b(?=[A-Z_a-z]*\d)\w{20,}/g, '[token]'],
  [/-?\d{1,3}\.\d{4,}/g, '[coordinate]'],
  // Sign-in codes, card numbers and phone numbers in national format.
  [/\d(?:[ ()-]{0,2}\d){5,}/g, '[number]'],
];

function redactLine(line: string): string {
  if (STACK_FRAME.test(line)) return line;
  return redactions.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    line.slice(0, MAX_LINE_LENGTH),
  );
}

function redactText(text: unknown): string {
  return String(text).split('\n').map(redactLine).join('\n');
}

/** Drivers and SDKs attach whole rows and requests to errors, and quote values in the message. */
function serializeError(error: unknown): object {
  const { stack, code } = Object(error) as { stack?: string; code?: unknown };
  return { code, stack: redactText(stack ?? error) };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError, msg: redactText },
      // Fastify and its plugins log URLs under these keys, and a URL can hold a share token.
      redact: { paths: ['req', 'path'], remove: true },
    },
    destination,
  );
}
