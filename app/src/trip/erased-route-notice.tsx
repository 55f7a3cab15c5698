import { catalogue } from '@resort-taxi/domain/language.ts';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { Card } from '../ui/card.tsx';
import { Text } from '../ui/text.tsx';

const erasedRouteText = catalogue({
  en: 'The passenger’s name, addresses and route were erased at their request.',
  fr: 'Le nom, les adresses et le trajet du passager ont été effacés à sa demande.',
});

export function ErasedRouteNotice(): ReactNode {
  const message = useText(erasedRouteText);
  return (
    <Card>
      <Text color="muted">{message}</Text>
    </Card>
  );
}
