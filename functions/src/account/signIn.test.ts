import { HOUR, MINUTE, SECOND } from '@pipfold/domain/time';
import { getAuth } from 'firebase-admin/auth';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestServer, expectRefusal } from '../../test/testServer';
import { readAll } from '../core/database';

const EMAIL = 'ada@example.test';

let server;
beforeEach(() => void (server = createTestServer()));

const request = (email = EMAIL, ip = 'home') => server.call(null, 'requestCode', { email }, { ip });
const verify = (code, email = EMAIL) => server.call(null, 'verifyCode', { email, code });
const lastCode = () => server.mails.at(-1).text.match(/\d{6}/)[0];
const wrongCode = () => (lastCode() === '000000' ? '111111' : '000000');
const userIdIn = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;

async function signIn(email = EMAIL) {
  server.advance(MINUTE);
  await request(email);
  return userIdIn(await verify(lastCode(), email));
}

describe('signing in by mailed code', () => {
  it('finds the same account however the address is typed', async () => {
    const userId = await signIn('  Ada@Example.TEST ');
    expect(await signIn()).toBe(userId);
    expect(await readAll(server.db.users)).toMatchObject([{ id: userId, email: EMAIL }]);
  });

  it('takes a code with spaces in it, once', async () => {
    await request();
    await verify(lastCode().replace(/^.../, '$& '));
    await expectRefusal(verify(lastCode()), 'signInCodeExpired');
  });

  it('stores neither the code nor the address', async () => {
    await request();
    const { docs } = await server.db.signInCodes.get();
    expect(docs.map((doc) => [doc.id, doc.data().codeHash])).toEqual([
      [expect.stringMatching(/^[0-9a-f]{64}$/), expect.stringMatching(/^[0-9a-f]{64}$/)],
    ]);
    expect(Object.values(docs[0].data())).not.toContain(lastCode());
  });

  it('refuses a code after ten minutes', async () => {
    await request();
    server.advance(10 * MINUTE);
    await expectRefusal(verify(lastCode()), 'signInCodeExpired');
  });

  it('counts parallel guesses against the same five', async () => {
    await request();
    const guesses = await Promise.allSettled(Array.from({ length: 12 }, () => verify(wrongCode())));
    expect(guesses.filter(({ reason }) => reason.code === 'signInCodeWrong')).toHaveLength(4);
    await expectRefusal(verify(lastCode()), 'signInCodeLocked');
  });

  it('makes a resend wait 30 seconds, and then only the new code works', async () => {
    await request();
    const first = lastCode();
    server.advance(29 * SECOND);
    await expect(request()).rejects.toMatchObject({ code: 'resendTooSoon', values: { count: 1 } });

    server.advance(SECOND);
    await request();
    await expectRefusal(verify(first), 'signInCodeWrong');
    await expect(verify(lastCode())).resolves.toHaveProperty('token');
  });

  it('caps one caller for an hour without locking the owner of the address out', async () => {
    for (let sent = 0; sent < 5; sent++) {
      await request(EMAIL, 'stranger');
      server.advance(MINUTE);
    }
    await expectRefusal(request(EMAIL, 'stranger'), 'tooManyRequests');
    await request(EMAIL, 'home');

    server.advance(HOUR);
    await request(EMAIL, 'stranger');
    expect(server.mails).toHaveLength(7);
  });

  it('caps an address across callers', async () => {
    for (let caller = 0; caller < 20; caller++) {
      await request(EMAIL, `caller ${caller}`);
      server.advance(MINUTE);
    }
    await expectRefusal(request(), 'tooManyRequests');
  });

  it('says so when the mail fails, keeps the earlier code and allows a retry at once', async () => {
    await request();
    server.advance(MINUTE);
    const send = vi.spyOn(server.services.mailer, 'send').mockRejectedValue(new Error('down'));
    for (let tries = 0; tries < 6; tries++) {
      await expectRefusal(request(), 'mailFailed');
    }
    await expect(verify(lastCode())).resolves.toHaveProperty('token');

    send.mockRestore();
    await request();
    expect(server.mails).toHaveLength(2);
  });

  it('keeps a resent code when the mail before it fails late', async () => {
    vi.spyOn(server.services.mailer, 'send').mockImplementationOnce(async () => {
      server.advance(MINUTE);
      await request();
      throw new Error('timed out');
    });
    await expectRefusal(request(), 'mailFailed');
    await expect(verify(lastCode())).resolves.toHaveProperty('token');
  });

  it('never adopts an Auth user that it did not create', async () => {
    const squatter = await getAuth(server.services.app).createUser({ email: EMAIL });
    expect(await signIn()).not.toBe(squatter.uid);
  });

  it.each(['', 'ada', 'ada@example.test\r\nBcc: eve@example.test', 'a@b.test, c@d.test'])(
    'refuses the address %j',
    async (email) => {
      await expectRefusal(request(email), 'emailInvalid');
    },
  );
});
