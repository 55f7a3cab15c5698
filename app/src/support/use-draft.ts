import { useEffect, useEffectEvent } from 'react';
import { useSync } from '../sync/context.ts';
import { carryOn } from '../sync/errors.ts';

/**
 * Keeps a field's text on the device until sign-out. Passes a stored draft to `setText` on mount,
 * and returns a setter that updates both the field and the draft.
 */
export function useDraft(name: string, setText: (text: string) => unknown): (text: string) => void {
  const { userStorage } = useSync();
  const key = `support-drafts/${name}`;
  const restoreDraft = useEffectEvent((draft?: string) => draft && setText(draft));

  useEffect(() => {
    userStorage.get<string>(key).then((draft) => restoreDraft(draft), carryOn);
  }, [userStorage, key]);

  return (text) => {
    setText(text);
    (text ? userStorage.set(key, text) : userStorage.remove([key])).catch(carryOn);
  };
}
