import { z } from 'zod';
import { line, refusedAs, timeZone } from '../fields';
import { operation } from '../operation';
import type { Instant } from '../time';
import { SIGN_IN_CODE } from './model';

const email = z
  .string()
  .trim()
  .toLowerCase()
  .refine((text) => text.length <= 254 && z.regexes.email.test(text), refusedAs('emailInvalid'));

const code = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .length(SIGN_IN_CODE.digits);

const phone = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s()./\p{Pd}\p{Cf}]/gu, ''))
  .refine((text) => /^(\+?\d{6,15})?$/.test(text), refusedAs('phoneInvalid'));

const pushToken = z.string().min(1).max(512);

export const emailForm = z.object({ email });

export const profileForm = z.object({
  displayName: line(1, 60),
  phone: phone.default(''),
  birthMonth: z.int().min(1).max(12).nullable().default(null),
});

export const accountOperations = {
  requestCode: operation('anyone', emailForm),
  verifyCode: operation('anyone', z.object({ email, code })).returning<{ token: string }>(),
  'account.serverTime': operation('anyone', z.object({})).returning<Instant>(),
  'account.saveProfile': operation('signedIn', profileForm),
  /** A device without a token, such as a browser, leaves the phone's token in place. */
  'account.registerDevice': operation(
    'signedIn',
    z.object({ timeZone, pushToken: pushToken.nullable() }),
  ),
  'account.forgetDevice': operation('signedIn', z.object({ pushToken })),
  'account.resetCode': operation('signedIn', z.object({})),
};
