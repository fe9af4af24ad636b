import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SECOND } from '../time';
import { couponQr, memberQr, readQr } from './qr';
import { isCodeGood } from './redeemCode';

describe('reading a QR code', () => {
  it('tells our two kinds apart', () => {
    expect(readQr(memberQr('Ab3'))).toEqual({ kind: 'member', memberCode: 'Ab3' });
    expect(readQr(couponQr('a_b-1', 'N9'))).toEqual({
      kind: 'coupon',
      instanceId: 'a_b-1',
      nonce: 'N9',
    });
  });

  it.each([
    '',
    '482913',
    'WIFI:S:Corner;;',
    'pipfold:m:',
    'pipfold:m:a/b',
    'pipfold:c:a',
    'see pipfold:m:Ab3',
  ])('finds nothing of ours in “%s”', (text) => expect(readQr(text)).toBeNull());
});

describe('a redeem code that was scanned in time', () => {
  it('works for its own minute and for 30 seconds from the scan, and never else', () => {
    const seconds = (most) =>
      fc.oneof(
        fc.nat(most * SECOND),
        fc.nat(most).map((whole) => whole * SECOND),
      );
    const property = fc.property(seconds(60), seconds(70), (scannedAt, hesitation) => {
      const tappedAt = scannedAt + hesitation;
      const inTime = tappedAt <= 60_000 || hesitation <= 30_000;
      expect(isCodeGood(60_000, tappedAt, scannedAt)).toBe(inTime);
      expect(isCodeGood(60_000, tappedAt)).toBe(tappedAt <= 60_000);
    });
    fc.assert(property, { seed: 20270310, numRuns: 500 });
  });
});
