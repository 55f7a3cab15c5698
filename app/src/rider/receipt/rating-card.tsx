import type { Trip } from '@resort-taxi/domain/contract/trip.ts';
import { ratingSchema, tripRoutes } from '@resort-taxi/domain/contract/trips.ts';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePending } from '../../sync/use-outbox.ts';
import { useQueuedWrite } from '../../sync/use-write.ts';
import { useText } from '../../text/language.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Icon } from '../../ui/icon.tsx';
import { FieldError, TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { receiptText } from './text.ts';

const STARS = [1, 2, 3, 4, 5];

/** A tap on a star is the whole rating. A comment can follow. */
export function RatingCard({ trip, driverName }: { trip: Trip; driverName: string }): ReactNode {
  const text = useText(receiptText);
  const rate = useQueuedWrite(tripRoutes.rate);
  const unsent = usePending(tripRoutes.rate).findLast(({ input }) => input.params.id === trip.id);
  const rating = unsent?.input.body.rating ?? trip.rating ?? 0;
  const comment = unsent?.input.body.comment ?? trip.ratingComment ?? '';
  const [isWriting, setWriting] = useState(false);
  const [draft, setDraft] = useState<string | null>(null);
  const [firstName = ''] = driverName.split(' ');

  function save(change: { rating: number } | { comment: string }): void {
    rate.mutate({ params: { id: trip.id }, body: { rating, comment, ...change } });
    setWriting(false);
  }

  return (
    <Card style={styles.card}>
      <Text variant="row" align="center" aria-live="polite">
        {rating ? text.thanks : text.howWasIt(firstName)}
      </Text>
      <View role="radiogroup" aria-label={text.rating} style={styles.stars}>
        {STARS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-label={text.stars(count)}
            aria-checked={count === rating}
            style={styles.star}
            onPress={() => save({ rating: count })}
          >
            <Icon
              icon={Star}
              size={38}
              filled={count <= rating}
              color={count <= rating ? 'accent' : 'outline'}
            />
          </Touchable>
        ))}
      </View>
      {comment ? (
        <Text color="muted" align="center">
          {comment}
        </Text>
      ) : null}
      <FieldError message={rate.error?.message} />
      {rating > 0 && (
        <Button
          variant="link"
          size="compact"
          label={comment ? text.editComment : text.addComment}
          onPress={() => setWriting(true)}
        />
      )}
      {isWriting && (
        <Dialog
          title={text.howWasIt(firstName)}
          onClose={() => setWriting(false)}
          actions={
            <Button
              label={text.saveComment}
              onPress={() => save({ comment: (draft ?? comment).trim() })}
            />
          }
        >
          <TextField
            autoFocus
            multiline
            label={text.comment}
            maxLength={ratingSchema.shape.comment.unwrap().maxLength ?? undefined}
            value={draft ?? comment}
            onChangeText={setDraft}
          />
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.md, paddingBottom: space.xs },
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { width: 56, height: 56, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
});
