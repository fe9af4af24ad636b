import type { InputOf, OperationName, OutputOf } from '@pipfold/domain/operations';
import { useOperation } from '@/lib/api/useOperation';
import { haptic } from '@/lib/platform/haptics';
import type { TillEvent } from './till';

/** An operation whose answer, good or bad, is felt in the hand and reported to the till. */
export function useTillOperation<Name extends OperationName>(
  name: Name,
  report: (event: TillEvent) => void,
  eventOf: (output: OutputOf<Name>) => TillEvent,
) {
  const operation = useOperation(name, {
    onSuccess(output) {
      haptic('success');
      report(eventOf(output));
    },
    onError(error, input: InputOf<Name>) {
      haptic('error');
      report({ kind: 'failed', error, retry: (): void => operation.mutate(input) });
    },
  });
  return operation;
}
