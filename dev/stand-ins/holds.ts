export interface Hold {
  reference: string;
  state: 'needs_authentication' | 'declined' | 'authorized' | 'captured' | 'released';
  amountCents: number;
  capturedCents: number;
  refundedCents: number;
}

/** What the last four digits of a test card make it do. Any other card just pays. */
export const testCards = { declined: '0002', failsAtCapture: '0119', challenged: '3155' };

/** The reference carries the card and the amount, so that another process can take the hold up. */
export function holdReference(last4: string, amountCents: number, key: string): string {
  return `hold_${last4}_${amountCents}_${key}`;
}

export function readHoldReference(reference: string): { last4: string; amountCents: number } {
  const [, last4, cents] = /^hold_(\d{4})_(\d+)_/.exec(reference) ?? [];
  if (!last4) throw new Error(`No such hold: ${reference}`);
  return { last4, amountCents: Number(cents) };
}

export interface HoldBook {
  all(): Hold[];
  /** A hold that this process has not seen starts in the given state. */
  find(reference: string, state?: Hold['state']): Hold;
}

export function createHoldBook(): HoldBook {
  const holds = new Map<string, Hold>();
  return {
    all: () => structuredClone([...holds.values()]),
    find(reference, state = 'authorized') {
      const { amountCents } = readHoldReference(reference);
      const unseen = { reference, state, amountCents, capturedCents: 0, refundedCents: 0 };
      const hold = holds.get(reference) ?? unseen;
      // What another process captured is not known here, only that it was at most the hold.
      if (hold === unseen && state === 'captured') hold.capturedCents = amountCents;
      holds.set(reference, hold);
      return hold;
    },
  };
}
