import { Refusal } from '@pipfold/domain/refusals';
import { FirebaseError } from 'firebase/app';
import { Unreachable } from '../api/Unreachable';

const NO_CONNECTION = /(unavailable|deadline-exceeded|network-request-failed)$/;

/** Firebase's error as the app's own: a `Refusal`, `Unreachable`, or as it came. */
export function toAppError(error: unknown) {
  if (!(error instanceof FirebaseError)) return error;

  const { details } = error as { details?: Pick<Refusal, 'code' | 'values'> };
  if (details?.code) return new Refusal(details.code, details.values);
  if (error.code === 'permission-denied') return new Refusal('notAllowed');
  // A callable that got no reply at all is reported as "internal", with HTTP status 0.
  if (NO_CONNECTION.test(error.code) || error.message.endsWith('[0]')) return new Unreachable();
  return error;
}

export function rethrowAsAppError(error: unknown): never {
  throw toAppError(error);
}
