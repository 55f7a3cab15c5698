import type { CallProvider } from '@resort-taxi/server/providers.ts';
import twilio from 'twilio';

/** Everyone dials the one company number. The voice webhook works out whom they want. */
export function createTwilioCalls(companyNumber: string): CallProvider {
  return { numberToDial: () => Promise.resolve(companyNumber) };
}

/** TwiML that rings a number. Without a `callerId`, the callee sees the caller's own number. */
export function dialInstruction(callee: string, callerId?: string): string {
  const response = new twilio.twiml.VoiceResponse();
  response.dial({ answerOnBridge: true, ...(callerId && { callerId }) }).number(callee);
  return response.toString();
}
