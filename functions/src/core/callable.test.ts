import { refuse } from '@pipfold/domain/refusals';
import { describe, expect, it } from 'vitest';
import { serveCallable } from './callable';

const request = (data, { provider = 'custom', forwardedFor } = {}) => ({
  data,
  auth: { uid: 'ada', token: { firebase: { sign_in_provider: provider } } },
  rawRequest: { get: () => forwardedFor },
});

const echo = async (caller, operation, input) => ({ caller, operation, input });

describe('a callable', () => {
  it('serves the operation of its own name by default', async () => {
    await expect(
      serveCallable('requestCode', echo)(request({ email: 'a', requestId: 'r1' })),
    ).resolves.toEqual({
      caller: { userId: 'ada', requestId: 'r1' },
      operation: 'requestCode',
      input: { email: 'a' },
    });
  });

  it('publishes in resolveAudience, which has the memory for a whole audience', async () => {
    const publish = request({ operation: 'campaigns.publish' });
    await expect(serveCallable('resolveAudience', echo)(publish)).resolves.toMatchObject(
      publish.data,
    );
  });

  it.each([
    null,
    'text',
    [],
    { operation: 'constructor' },
    { operation: 'verifyCode' },
    { operation: 'account.delete', requestId: 'a/b' },
  ])('refuses the request %j', async (data) => {
    await expect(serveCallable('account', echo)(request(data))).rejects.toMatchObject({
      details: { code: 'invalidInput' },
    });
  });

  it('treats a sign-in by any other provider as signed out', async () => {
    const { caller } = await serveCallable('report', echo)(request({}, { provider: 'password' }));
    expect(caller.userId).toBeNull();
  });

  it('does not believe the address that a caller claims', async () => {
    const { caller } = await serveCallable(
      'requestCode',
      echo,
    )(request({}, { forwardedFor: 'claimed, seen' }));
    expect(caller.ip).toBe('seen');
  });

  it('puts a refusal in the details', async () => {
    const serve = serveCallable('requestCode', async () => refuse('tooManyRequests', { count: 3 }));
    await expect(serve(request({}))).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { code: 'tooManyRequests', values: { count: 3 } },
    });
  });
});
