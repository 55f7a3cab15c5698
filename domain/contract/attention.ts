/** What needs a person. Each kind says what its subject is. */
export const attentionKinds = [
  // A booking:
  'payment_failed',
  // A trip:
  'no_driver',
  'no_track',
  'fee_owing',
  'refund_due',
  'unbilled_ride',
  'suspended_on_trip',
  // A support thread:
  'safety_thread',
  'thread_waiting',
  // An emergency:
  'emergency',
] as const;
export type AttentionKind = (typeof attentionKinds)[number];
