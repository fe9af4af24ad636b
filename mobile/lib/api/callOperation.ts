import { callableOf, type Envelope } from '@pipfold/domain/callables';
import type { InputOf, OperationName, OutputOf } from '@pipfold/domain/operations';
import { requireOnline } from '../data/useOnline';
import { loadBackend } from '../firebase/load';

/** Calls the server. Rejects with a `Refusal`, with `Unreachable`, or with an unexpected error. */
export async function callOperation<Name extends OperationName>(
  operation: Name,
  input: InputOf<Name>,
  requestId?: string,
) {
  requireOnline();
  const envelope: Envelope = { operation, requestId };
  // The SDK would send a field that is `undefined` as null. JSON leaves it out.
  const data = JSON.parse(JSON.stringify({ ...input, ...envelope })) as object;
  const backend = await loadBackend();
  return (await backend.call(callableOf(operation), data)) as OutputOf<Name>;
}
