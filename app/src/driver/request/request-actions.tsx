import { dispatchRoutes, type Offer } from '@resort-taxi/domain/contract/dispatch.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSync } from '../../sync/context.ts';
import { useBriefWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Column } from '../../ui/layout.tsx';
import { useBreakpoints } from '../../ui/theme.ts';
import { useToast } from '../../ui/toast.tsx';
import { StepButton } from '../step-button.tsx';
import { requestText } from './text.ts';

export function RequestActions({ offer }: { offer: Offer }): ReactNode {
  const text = useText(requestText);
  const toast = useToast();
  const { isShort } = useBreakpoints();
  const { reads } = useSync();
  const accepting = useBriefWrite(dispatchRoutes.accept);
  const declining = useBriefWrite(dispatchRoutes.decline);
  const input = { params: { id: offer.tripId } };

  // By the time that an Accept fails, the card may have gone.
  const accept = (): void =>
    void accepting.mutateAsync(input).catch((error: Error) => toast(error.message));

  // A Decline that does not get through lapses to the same end.
  const decline = (): void => {
    declining.mutate(input);
    reads.put(dispatchRoutes.offer, {}, { offer: null });
  };

  return (
    <Column gap="sm" style={isShort && styles.sideBySide}>
      <StepButton
        label={text.accept}
        busy={accepting.isPending}
        style={styles.accept}
        onPress={accept}
      />
      <StepButton
        label={text.decline}
        variant="secondary"
        size="phone"
        disabled={accepting.isPending}
        onPress={decline}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse' },
  accept: { flexGrow: 1 },
});
