import { randomUUID } from 'node:crypto';
import { callableOf } from '@pipfold/domain/callables';
import type { InputOf, OperationName, OutputOf } from '@pipfold/domain/operations';
import { Refusal } from '@pipfold/domain/refusals';
import { API_KEY, type StackUrls } from '../addresses';
import { deskClient } from '../desk/client';
import type { Login } from '../desk/types';

async function post(url: string, body: unknown, idToken?: string) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (response.headers.get('content-type')?.includes('json')) return response.json();
  throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
}

/** Calls a function in the emulator over HTTP, as the app's SDK does. */
export async function callFunction(urls: StackUrls, name: string, data = {}, idToken?: string) {
  const { result, error } = await post(`${urls.functions}/${name}`, { data }, idToken);
  if (error?.details?.code) throw new Refusal(error.details.code, error.details.values);
  if (error) throw new Error(`The function ${name} failed: ${error.message}`);
  return result as unknown;
}

/** Calls operations as the holder of `idToken`, or signed out without one. */
export const operationCaller =
  (urls: StackUrls, idToken?: string) =>
  <Name extends OperationName>(
    operation: Name,
    input: InputOf<Name>,
    requestId: string = randomUUID(),
  ) =>
    callFunction(
      urls,
      callableOf(operation),
      { ...input, operation, requestId },
      idToken,
    ) as Promise<OutputOf<Name>>;

/** Trades a custom token for a session, as `signInWithCustomToken` does. */
export const exchangeToken = (
  urls: StackUrls,
  token: string,
): Promise<{ idToken: string; refreshToken: string }> =>
  post(
    `${urls.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${API_KEY}`,
    { token, returnSecureToken: true },
  );

/** Signs a person in, a new one unless the address is known, to call operations as them. */
export async function signIn(urls: StackUrls, login: Partial<Login> = {}) {
  const { user, token } = await deskClient(urls.desk).signIn({
    email: `${randomUUID()}@example.test`,
    displayName: 'Robin Customer',
    ...login,
  });
  const { idToken, refreshToken } = await exchangeToken(urls, token);
  return { ...user, idToken, refreshToken, call: operationCaller(urls, idToken) };
}

export type Person = Awaited<ReturnType<typeof signIn>>;
