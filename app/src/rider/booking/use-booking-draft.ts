import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSync } from '../../sync/context.ts';
import { carryOn } from '../../sync/errors.ts';

const STORAGE_KEY = 'booking-draft';

interface Draft<Values> {
  id: string;
  values: Values;
}

/**
 * Returns a function that stores the form's values on the device until sign-out. The URL carries
 * only the draft's id, so a reload restores the values and a new booking starts empty.
 */
export function useBookingDraft<Values>(
  onRestore: (values: Values) => unknown,
): (values: Values) => void {
  const { userStorage } = useSync();
  const router = useRouter();
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const [id] = useState(() => draftId ?? randomUUID());
  const restoreDraft = useEffectEvent((draft?: Draft<Values>) => {
    if (draft?.id === id) onRestore(draft.values);
  });

  useEffect(() => {
    userStorage.get<Draft<Values>>(STORAGE_KEY).then((draft) => restoreDraft(draft), carryOn);
  }, [userStorage]);

  return (values) => {
    userStorage.set(STORAGE_KEY, { id, values }).catch(carryOn);
    if (draftId !== id) router.setParams({ draftId: id });
  };
}
