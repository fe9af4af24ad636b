import { callableOf, type CallableName } from '@pipfold/domain/callables';
import { id } from '@pipfold/domain/fields';
import { operations, type OperationName } from '@pipfold/domain/operations';
import { isRefusal, refuse, type RefusalCode } from '@pipfold/domain/refusals';
import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';
import { parseOrRefuse, type Caller } from './dispatch';

const STATUS_OF_REFUSAL: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  signInRequired: 'unauthenticated',
  notAllowed: 'permission-denied',
  notFound: 'not-found',
  invalidInput: 'invalid-argument',
  tooManyRequests: 'resource-exhausted',
};

const envelope = z.looseObject({ operation: z.string().optional(), requestId: id.optional() });

const isOperation = (name: string): name is OperationName => Object.hasOwn(operations, name);

/** Only `verifyCode` mints custom tokens, so no other way of signing in counts. */
const userIdOf = ({ auth }: CallableRequest) =>
  auth?.token.firebase.sign_in_provider === 'custom' ? auth.uid : null;

/** Google's front end appends the address it saw. Earlier entries are the caller's own claims. */
const ipOf = ({ rawRequest }: CallableRequest) =>
  rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();

/** Serves the operations that share the callable `name`, with refusals in the error's details. */
export function serveCallable(
  name: CallableName,
  serve: (caller: Caller, operation: OperationName, input: unknown) => Promise<unknown>,
) {
  return async (request: CallableRequest) => {
    try {
      const { operation = name, requestId, ...input } = parseOrRefuse(envelope, request.data);
      if (!isOperation(operation) || callableOf(operation) !== name) {
        refuse('invalidInput', { field: 'operation' });
      }
      const caller = { userId: userIdOf(request), ip: ipOf(request), requestId };
      return await serve(caller, operation, input);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { code, values } = error;
      throw new HttpsError(STATUS_OF_REFUSAL[code] ?? 'failed-precondition', code, {
        code,
        values,
      });
    }
  };
}
