import {
  safetyRoutes,
  type Emergency,
  type ReportedPosition,
} from '@resort-taxi/domain/contract/safety.ts';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSync } from '../sync/context.ts';
import { useIsConnected } from '../sync/use-connection.ts';
import { useRead } from '../sync/use-read.ts';

export type AlertStatus = Emergency['status'] | 'sending' | 'queued' | 'failed';

interface EmergencyAlert {
  /** Null until `sendAlert` is called. */
  status: AlertStatus | null;
  /** False while an alert is being sent or is still open. */
  canSend: boolean;
  sendAlert: (position: ReportedPosition | null) => void;
}

export function useEmergencyAlert(tripId: string | null): EmergencyAlert {
  const { api, outbox, clock } = useSync();
  const isConnected = useIsConnected();
  const [hasDirectSendFailed, setDirectSendFailed] = useState(false);

  /** Sends twice under one id: directly, to bypass any backlog, and through the durable outbox. */
  async function raiseEmergency(position: ReportedPosition | null): Promise<Emergency> {
    const at = new Date(clock.now()).toISOString();
    const input = { body: { id: randomUUID(), tripId, position, at } };
    const queued = outbox.add(safetyRoutes.raiseEmergency, input);
    setDirectSendFailed(false);
    try {
      return await api.call(safetyRoutes.raiseEmergency, input);
    } catch {
      setDirectSendFailed(true);
      return (await queued).result;
    }
  }

  const request = useMutation({ mutationFn: raiseEmergency });
  const latest = useRead(
    safetyRoutes.getEmergency,
    request.data ? { params: { id: request.data.id } } : null,
  );

  function getStatus(): AlertStatus | null {
    if (request.isPending) return isConnected && !hasDirectSendFailed ? 'sending' : 'queued';
    if (request.isError) return 'failed';
    return (latest.data ?? request.data)?.status ?? null;
  }

  const status = getStatus();
  const canSend = status === null || status === 'failed' || status === 'cleared';
  return { status, canSend, sendAlert: request.mutate };
}
