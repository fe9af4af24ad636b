import type { OperationName } from './operations';

// Each deployed function is its own cold start, so related areas share one.
const CALLABLE_OF_AREA = {
  requestCode: 'requestCode',
  verifyCode: 'verifyCode',
  collectCoupon: 'collectCoupon',
  issueRedeemToken: 'issueRedeemToken',
  redeem: 'redeem',
  addStamp: 'addStamp',
  resolveAudience: 'resolveAudience',
  geocodePlace: 'geocodePlace',
  places: 'geocodePlace',
  report: 'report',
  reports: 'report',
  account: 'account',
  inbox: 'account',
  channels: 'channels',
  staff: 'channels',
  media: 'channels',
  members: 'members',
  audiences: 'members',
  links: 'members',
  campaigns: 'campaigns',
  pips: 'campaigns',
  coupons: 'campaigns',
  automations: 'campaigns',
  counter: 'counter',
} as const;

type AreaOf<Name> = Name extends `${infer Area}.${string}` ? Area : Name;

export type CallableName = (typeof CALLABLE_OF_AREA)[keyof typeof CALLABLE_OF_AREA];

export const CALLABLE_NAMES = [...new Set(Object.values(CALLABLE_OF_AREA))];

// `resolveAudience` counts an audience, and at Publish stores its recipients and their number.
const RESOLVES_AUDIENCE: OperationName[] = ['campaigns.review', 'campaigns.publish'];

export const callableOf = (name: OperationName): CallableName =>
  RESOLVES_AUDIENCE.includes(name)
    ? 'resolveAudience'
    : CALLABLE_OF_AREA[name.split('.')[0] as AreaOf<OperationName>];

/** Travels beside an operation's input. `operation` defaults to the callable's own name. */
export interface Envelope {
  operation?: OperationName;
  /** The same on a retry, so that the server repeats its answer and not its work. */
  requestId?: string;
}
