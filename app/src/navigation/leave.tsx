import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

interface LeaveProps {
  to: string;
  /** Passed to the target as its `next` parameter: the link to open after signing in. */
  next?: string;
}

/** A redirect that returns to its target if that is already open below, instead of opening it twice. */
export function Leave({ to, next }: LeaveProps): ReactNode {
  const router = useRouter();
  // The router queues each call, so a repeat on re-render could undo a later navigation.
  useFocusEffect(
    useCallback(
      () => router.dismissTo(next ? { pathname: to, params: { next } } : to),
      [router, to, next],
    ),
  );
  return null;
}
