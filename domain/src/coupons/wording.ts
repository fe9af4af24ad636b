import { z } from 'zod';
import { line, paragraphs, refusedAs } from '../fields';
import { parseMoney } from '../money';
import { refuse, type RefusalCode } from '../refusals';
import { tidyLine } from '../text';
import { COUPON_LIMITS, type CouponWording, type Offer } from './model';

export const OFFER_KINDS = ['percent', 'amount', 'freeItem'] as const;

/** An offer as typed. Each kind keeps its own text, so trying another kind loses nothing. */
export const offerFields = {
  offerKind: z.enum(OFFER_KINDS),
  percent: z.string().max(COUPON_LIMITS.number),
  amount: z.string().max(COUPON_LIMITS.number),
  freeItem: z.string().max(COUPON_LIMITS.item),
};

export const wordingFields = {
  ...offerFields,
  title: line(1, COUPON_LIMITS.title),
  terms: paragraphs(0, COUPON_LIMITS.terms),
};

export type TypedWording = z.infer<z.ZodObject<typeof wordingFields>>;

export const BLANK_WORDING: TypedWording = {
  title: '',
  offerKind: 'percent',
  percent: '10',
  amount: '',
  freeItem: '',
  terms: '',
};

function readPercent(typed: string): Offer | RefusalCode {
  const value = Number(/^\s*(\d+)\s*%?\s*$/.exec(typed.normalize('NFKC'))?.[1]);
  return value >= 1 && value <= 100 ? { kind: 'percent', value } : 'percentInvalid';
}

/** The offer that was typed, or what is wrong with it. */
export function readOffer(typed: TypedWording, currency: string): Offer | RefusalCode {
  switch (typed.offerKind) {
    case 'percent':
      return readPercent(typed.percent);
    case 'amount': {
      const value = parseMoney(typed.amount, currency);
      return typeof value === 'number' ? { kind: 'amount', value, currency } : value;
    }
    case 'freeItem': {
      const item = tidyLine(typed.freeItem);
      return item ? { kind: 'freeItem', item } : 'itemRequired';
    }
  }
}

/** A refinement that puts what is wrong with an offer on the field of its kind. */
export const checkOffer = (currency: string) => (typed: TypedWording, context: z.RefinementCtx) => {
  const offer = readOffer(typed, currency);
  if (typeof offer !== 'string') return;
  context.addIssue({ code: 'custom', path: [typed.offerKind], ...refusedAs(offer) });
};

export function wordingOf(typed: TypedWording, currency: string): CouponWording {
  const offer = readOffer(typed, currency);
  if (typeof offer === 'string') refuse(offer);
  return { title: typed.title, offer, terms: typed.terms };
}
