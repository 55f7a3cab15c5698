import { catalogue } from '@resort-taxi/domain/language.ts';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useText } from '../text/language.tsx';
import { EmptyState, FailedState, LoadingState } from '../ui/states.tsx';
import { isFinal } from './errors.ts';

const refusedHint = catalogue({
  en: 'Check the link, or go back and choose from the list.',
  fr: 'Vérifiez le lien ou revenez choisir dans la liste.',
});

export interface QueryStatus {
  error: Error | null;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryStatus;
  /** Replaces the server's message for a permanent refusal. */
  refusedTitle?: string;
}

/** Rendered while a query has no data: loading, permanently refused, or failed with a retry. */
export function QueryFallback({
  query: { error, refetch },
  refusedTitle,
}: QueryFallbackProps): ReactNode {
  const hint = useText(refusedHint);
  if (!error) return <LoadingState />;
  if (isFinal(error))
    return <EmptyState icon={SearchX} title={refusedTitle ?? error.message} message={hint} />;
  return <FailedState message={error.message} onRetry={refetch} />;
}
