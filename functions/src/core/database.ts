import type { Collections } from '@pipfold/domain/collections';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import type { MemberCode, SignInCode } from '../account/records';
import type { AutomationDue } from '../automations/records';
import type { RecipientPage } from '../campaigns/records';
import type { StampEvent } from '../counter/records';
import type { CouponStockShard, RedeemToken } from '../coupons/records';
import type { MediaFile } from '../media/records';
import type { MemberNumber } from '../members/records';
import type { PipView } from '../pips/records';
import type { JobRecord, RateLimitWindow, Receipt } from './records';

interface ServerOnlyCollections {
  signInCodes: SignInCode;
  memberCodes: MemberCode;
  memberNumbers: MemberNumber;
  recipientPages: RecipientPage;
  pipViews: PipView;
  couponStock: CouponStockShard;
  redeemTokens: RedeemToken;
  stampEvents: StampEvent;
  automationDues: AutomationDue;
  media: MediaFile;
  jobs: JobRecord;
  receipts: Receipt;
  rateLimits: RateLimitWindow;
}

export type Stored = Collections & ServerOnlyCollections;

/** Every collection, typed: `db.members.doc(id)`. */
export type Database = {
  readonly [Name in keyof Stored]: CollectionReference<Stored[Name]>;
};

export const openDatabase = (firestore: Firestore) =>
  new Proxy({} as Database, { get: (_, name: string) => firestore.collection(name) });

export const readAll = async <Doc>(query: Query<Doc>) =>
  (await query.get()).docs.map((snapshot) => snapshot.data());

/** Each document in one round trip, with undefined for one that does not exist. */
export async function readEach<Doc>(refs: DocumentReference<Doc>[]) {
  const snapshots = (await refs[0]?.firestore.getAll(...(refs as DocumentReference[]))) ?? [];
  return snapshots.map((snapshot) => snapshot.data() as Doc | undefined);
}

/** Billed as one read for each 1,000 matches. */
export const countOf = async (query: Query<unknown>) => (await query.count().get()).data().count;
