import { randomInt } from 'node:crypto';

const DIGITS = '0123456789';
// No underscore or hyphen: they separate the parts of derived ids.
const ALPHANUMERIC = `${DIGITS}ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz`;

const randomText = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** An unguessable id or token of about 119 bits. */
export const randomId = () => randomText(ALPHANUMERIC, 20);

export const randomDigits = (length: number) => randomText(DIGITS, length);
