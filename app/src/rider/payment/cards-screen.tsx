import { cardRoutes, type Card } from '@resort-taxi/domain/contract/cards.ts';
import { configRoute } from '@resort-taxi/domain/contract/config.ts';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '../../sync/query-fallback.tsx';
import { useRead } from '../../sync/use-read.ts';
import { useText } from '../../text/language.tsx';
import { tripText } from '../../trip/text.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { ListDivider, ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { AddCardDialog } from './add-card-dialog.tsx';
import { CardDialog } from './card-dialog.tsx';
import { cardsText } from './cards-text.ts';
import { paymentText } from './text.ts';

function CardList({ cards }: { cards: Card[] }): ReactNode {
  const text = useText(cardsText);
  const { cardEnding } = useText(tripText);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedCard = cards.find(({ id }) => id === selectedId);
  if (cards.length === 0) {
    return <EmptyState icon={CreditCard} title={text.empty} message={text.emptyHint} />;
  }
  return (
    <>
      <View role="list" aria-label={text.title}>
        {cards.map(({ id, brand, last4, isDefault }, index) => (
          <View key={id} role="listitem">
            {index > 0 && <ListDivider />}
            <ListRow
              icon={CreditCard}
              tone={isDefault ? 'accent' : 'neutral'}
              title={cardEnding(last4)}
              subtitle={isDefault ? text.defaultCard(brand.toUpperCase()) : brand.toUpperCase()}
              onPress={() => setSelectedId(id)}
            />
          </View>
        ))}
      </View>
      {selectedCard && <CardDialog card={selectedCard} onClose={() => setSelectedId(null)} />}
    </>
  );
}

export function CardsScreen(): ReactNode {
  const text = useText(cardsText);
  const { addCard } = useText(paymentText);
  // Not `useConfig`, whose bundled fallback offers no cards.
  const config = useRead(configRoute, {}).data;
  const { data, error, refetch } = useRead(cardRoutes.list, {});
  const [isAdding, setAdding] = useState(false);

  async function finishAdding(): Promise<void> {
    await refetch();
    setAdding(false);
  }

  const footer = config?.paymentMethods.includes('card') ? (
    <Button label={addCard} icon={Plus} onPress={() => setAdding(true)} />
  ) : (
    <Banner tone="neutral" title={text.cardsOff} />
  );
  return (
    <Screen title={text.title} back="/account" footer={config && footer}>
      {data ? <CardList cards={data.items} /> : <QueryFallback query={{ error, refetch }} />}
      {isAdding && <AddCardDialog onAdded={finishAdding} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
