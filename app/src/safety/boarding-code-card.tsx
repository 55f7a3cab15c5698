import { waiveBoardingCodeRoute } from '@resort-taxi/domain/contract/boarding-code.ts';
import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import type { ReactNode } from 'react';
import { useWrite } from '../sync/use-write.ts';
import { useText } from '../text/language.tsx';
import { Banner } from '../ui/banner.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Column, Row } from '../ui/layout.tsx';
import { FieldError } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { useTheme } from '../ui/theme.ts';
import { space } from '../ui/tokens.ts';
import { boardingText } from './boarding-text.ts';

/** Shows the rider their code or, once it is locked, lets them waive it. */
export function BoardingCodeCard({ trip }: { trip: Trip }): ReactNode {
  const text = useText(boardingText);
  const { colors } = useTheme();
  const waiveCode = useWrite(waiveBoardingCodeRoute);
  if (!trip.boarding?.code) return null;
  const { code, isLocked } = trip.boarding;

  if (isLocked) {
    return (
      <>
        <Banner title={text.locked} message={text.lockedHint} />
        <Button
          label={text.waive}
          variant="outline"
          size="compact"
          busy={waiveCode.isPending}
          onPress={() => waiveCode.mutate({ params: { id: trip.id }, body: {} })}
        />
        <FieldError message={waiveCode.error?.message} />
      </>
    );
  }
  return (
    <Card style={{ backgroundColor: colors.accentSoft, paddingVertical: space.sm }}>
      <Row
        wrap
        accessible
        role="group"
        aria-label={`${text.spokenCode([...code].join(' '))}. ${text.riderHint}`}
      >
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 120 }}>
          <Text weight={700}>{text.title}</Text>
          <Text variant="caption" color="muted">
            {text.riderHint}
          </Text>
        </Column>
        <Text variant="title" color="accent" tabular style={{ letterSpacing: 4 }}>
          {code}
        </Text>
      </Row>
    </Card>
  );
}
