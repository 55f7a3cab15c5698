import { useFocusEffect, useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';

/** A redirect that returns to its target if that is already open below, instead of opening it twice. */
export function Leave({ to }: { to: Href }): ReactNode {
  const router = useRouter();
  useFocusEffect(() => router.dismissTo(to));
  return null;
}
