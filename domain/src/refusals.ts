/** Why an operation was refused. The app turns each code into a sentence. */
export type RefusalCode =
  // Any operation
  | 'signInRequired'
  | 'notAllowed'
  | 'notFound'
  | 'invalidInput'
  | 'tooManyRequests'
  | 'limitReached'
  | 'busy'
  // Accounts
  | 'emailInvalid'
  | 'phoneInvalid'
  | 'resendTooSoon'
  | 'mailFailed'
  | 'signInCodeWrong'
  | 'signInCodeExpired'
  | 'signInCodeLocked'
  | 'nameRequired'
  | 'ownsChannels'
  // Channels and staff
  | 'channelSuspended'
  | 'placeRequired'
  | 'tooManyChannels'
  | 'tooManyTeams'
  | 'nameMismatch'
  | 'tierOrder'
  | 'linkInvalid'
  | 'inviteExpired'
  | 'alreadyOnTeam'
  | 'notOnTeam'
  | 'transferNotOffered'
  // Members
  | 'notMember'
  | 'memberLeft'
  | 'walletFull'
  | 'memberNumberUnknown'
  | 'tooManyTags'
  | 'tagChanging'
  | 'notEnoughPoints'
  // Campaigns
  | 'audienceEmpty'
  | 'audienceTooLarge'
  | 'audienceTooSmallToMeasure'
  | 'publicCannotBeMeasured'
  | 'publicNeedsAllMembers'
  | 'notDraft'
  | 'tooManyDrafts'
  | 'tooManyPublicPips'
  | 'tooManyCoupons'
  | 'notScheduled'
  | 'notLive'
  | 'endsBeforeStart'
  | 'endsInPast'
  | 'extendOnly'
  | 'couponUnavailable'
  | 'couponNotPublic'
  | 'couponAttached'
  | 'couponNotForAll'
  | 'couponOutOfReach'
  | 'imageTooLarge'
  | 'imageUnreadable'
  // Coupons
  | 'percentInvalid'
  | 'amountInvalid'
  | 'itemRequired'
  | 'amountTooPrecise'
  | 'amountAmbiguous'
  | 'notOffered'
  | 'fullyClaimed'
  | 'memberLimitReached'
  | 'tooManyHeldCoupons'
  | 'campaignEnded'
  | 'couponNotStarted'
  | 'couponExpired'
  | 'couponWithdrawn'
  // The counter
  | 'codeUnknown'
  | 'codeExpired'
  | 'alreadyUsed'
  | 'stampAlreadyAdded'
  | 'rewardAlreadyGiven'
  | 'rewardNotReady'
  | 'stampCardExpired'
  | 'alreadyCheckedIn'
  | 'cannotServeSelf'
  | 'undoTooLate'
  | 'alreadyUndone'
  // Reports
  | 'rangeReversed'
  | 'rangeTooLong'
  | 'rangeTooEarly'
  | 'exportTooLarge'
  | 'rangeInFuture';

/** Values for the placeholders in a refusal's sentence. */
export type RefusalValues = Record<string, string | number>;

/** An expected "no": thrown by rules and operations, and thrown again by the app's client. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly values: RefusalValues;

  constructor(code: RefusalCode, values: RefusalValues = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.values = values;
  }
}

export const isRefusal = (error: unknown, code?: RefusalCode): error is Refusal =>
  error instanceof Refusal && (code === undefined || error.code === code);

/** Throws where only an expression fits: `member ?? refuse('notMember')`. */
export function refuse(code: RefusalCode, values?: RefusalValues): never {
  throw new Refusal(code, values);
}
