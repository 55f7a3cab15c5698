import { cardRoutes, type Card } from '@resort-taxi/domain/contract/cards.ts';
import { configRoute, type PaymentMethod } from '@resort-taxi/domain/contract/config.ts';
import { useConfig } from '../../sync/use-config.ts';
import { useRead } from '../../sync/use-read.ts';

export interface Payment {
  /** Null until the rider has a way to pay. */
  method: PaymentMethod | null;
  /** The card that will pay, if one will. */
  card: Card | null;
  cards: Card[];
  offered: PaymentMethod[];
  isLoading: boolean;
}

/** How the ride will be paid: as chosen if that is possible, else by saved card, else in the cab. */
export function usePayment(choice: PaymentMethod | null): Payment {
  const { paymentMethods: offered } = useConfig();
  const config = useRead(configRoute, {});
  const saved = useRead(cardRoutes.list, offered.includes('card') ? {} : null);
  const isLoading = config.isLoading || saved.isLoading;
  const cards = saved.data?.items ?? [];
  const card = cards.find(({ isDefault }) => isDefault) ?? null;
  const isPossible = (method: PaymentMethod | null): boolean =>
    method !== null && offered.includes(method) && (method === 'driver' || card !== null);
  const method = (!isLoading && ([choice, 'card', 'driver'] as const).find(isPossible)) || null;
  return { method, card: method === 'card' ? card : null, cards, offered, isLoading };
}
