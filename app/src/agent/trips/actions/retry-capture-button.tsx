import { agentTripRoutes } from '@resort-taxi/domain/contract/agent-trips.ts';
import type { ReactNode } from 'react';
import { useWrite } from '../../../sync/use-write.ts';
import { useText } from '../../../text/language.tsx';
import { useToast } from '../../../ui/toast.tsx';
import { ActionButton } from '../../parts/action-button.tsx';
import { tripActionText } from './text.ts';

export function RetryCaptureButton({ tripId }: { tripId: string }): ReactNode {
  const text = useText(tripActionText);
  const showToast = useToast();
  const retry = useWrite(agentTripRoutes.retryCapture);
  const retryCapture = (): void =>
    void retry.mutateAsync({ params: { id: tripId } }).then(
      () => showToast({ title: text.captureStarted, message: text.captureStartedHint }),
      (error: Error) => showToast({ title: error.message, tone: 'danger' }),
    );
  return <ActionButton label={text.retryCapture} busy={retry.isPending} onPress={retryCapture} />;
}
