import { supportRoutes } from '@resort-taxi/domain/contract/support.ts';
import { useRead } from '../../sync/use-read.ts';

/** The live number of threads that are waiting for an agent. Undefined until it has loaded. */
export function useUnansweredCount(): number | undefined {
  return useRead(supportRoutes.unanswered, {}).data?.threadCount;
}
