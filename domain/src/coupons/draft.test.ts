import { describe, expect, it } from 'vitest';
import { refusalOf } from '../fields';
import { blankCoupon, couponDraft, finishedCoupon } from './draft';
import { wordingOf } from './wording';

const CHANNEL = { currency: 'EUR', timeZone: 'Europe/Berlin' };
const BLANK = blankCoupon(CHANNEL, Date.parse('2027-03-10T12:00Z'));

const check = (fields) =>
  finishedCoupon(CHANNEL).safeParse({ ...BLANK, title: 'Treat', ...fields });
const problemsOf = (fields) =>
  check(fields).error.issues.map((issue) => [issue.path[0], refusalOf(issue)?.code ?? issue.code]);

describe('a coupon draft', () => {
  it('can be saved while blank', () => {
    expect(couponDraft.parse(BLANK)).toEqual(BLANK);
  });

  it.each([
    [{ percent: ' 20 % ' }, { kind: 'percent', value: 20 }],
    [{ percent: '100' }, { kind: 'percent', value: 100 }],
    [
      { offerKind: 'amount', amount: '12,5', percent: 'left over' },
      { kind: 'amount', value: 1250, currency: 'EUR' },
    ],
    [
      { offerKind: 'freeItem', freeItem: ' flat  white ' },
      { kind: 'freeItem', item: 'flat white' },
    ],
  ])('reads the offer in %j', (fields, offer) => {
    expect(wordingOf(check(fields).data, 'EUR').offer).toEqual(offer);
  });

  it.each([
    [{ percent: '0' }, 'percent', 'percentInvalid'],
    [{ percent: '101' }, 'percent', 'percentInvalid'],
    [{ percent: '12.5' }, 'percent', 'percentInvalid'],
    [{ offerKind: 'amount', amount: '0' }, 'amount', 'amountInvalid'],
    [{ offerKind: 'freeItem', freeItem: ' ' }, 'freeItem', 'itemRequired'],
    [{ startDay: '2027-04-02', endDay: '2027-04-01' }, 'endDay', 'endsBeforeStart'],
    [{ isPublic: true, audience: { tags: ['vip'] } }, 'audience', 'publicNeedsAllMembers'],
    [{ totalQty: 0 }, 'totalQty', 'too_small'],
    [{ perMemberLimit: 0 }, 'perMemberLimit', 'too_small'],
  ])('refuses %j on its own field', (fields, field, problem) => {
    expect(problemsOf(fields)).toEqual([[field, problem]]);
  });

  it('reports a bad offer while other fields are wrong too', () => {
    expect(problemsOf({ percent: '0', title: '', endDay: '' })).toContainEqual([
      'percent',
      'percentInvalid',
    ]);
  });
});
