/** The kinds of item that need an agent, most urgent first, each with the type of its subject id. */
export const attentionSubjects = {
  emergency: 'emergency',
  safety_thread: 'thread',
  suspended_on_trip: 'trip',
  cab_silent: 'trip',
  cab_stalled: 'trip',
  reservation_no_driver: 'booking',
  reservation_card_declined: 'booking',
  reservation_rider_busy: 'booking',
  no_driver: 'trip',
  thread_waiting: 'thread',
  payment_failed: 'booking',
  unbilled_ride: 'trip',
  no_track: 'trip',
  fee_owing: 'trip',
  refund_due: 'trip',
  document_expiring: 'document',
} as const;

export type AttentionKind = keyof typeof attentionSubjects;
export const attentionKinds = Object.keys(attentionSubjects) as AttentionKind[];
