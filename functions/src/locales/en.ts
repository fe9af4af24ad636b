import type { Instant } from '@pipfold/domain/time';

/* Every sentence that the server writes. Refusals are codes, and the app words them. */

export const LANGUAGE = 'en';

const format = (instant: Instant, options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(LANGUAGE, options).format(instant);

const dayText = (instant: Instant, timeZone: string) =>
  format(instant, { weekday: 'long', month: 'long', day: 'numeric', timeZone });

const momentText = (instant: Instant, timeZone: string) =>
  format(instant, { dateStyle: 'medium', timeStyle: 'short', timeZone });

export const noticeText = {
  added: (shop: string) => ({
    title: `You're now a member of ${shop}`,
    body: "Your code was scanned at the till. If that wasn't you, leave and reset your code.",
  }),
  expiring: (coupon: string, lastMoment: Instant, timeZone: string) => ({
    title: `${coupon} expires soon`,
    body: `Use your coupon by the end of ${dayText(lastMoment, timeZone)}.`,
  }),
  withdrawn: (coupon: string) => ({
    title: `${coupon} was withdrawn`,
    body: 'Sorry, this coupon can no longer be used.',
  }),
  stampReady(card: string, reward: string, expiresAt: Instant | null, timeZone: string) {
    const by = expiresAt === null ? '' : ` by ${momentText(expiresAt, timeZone)}`;
    return {
      title: `Reward ready: ${reward}`,
      body: `Your “${card}” card is full. Show your code at the till${by}.`,
    };
  },
  ownershipOffered: (shop: string) => ({
    title: `${shop} can be yours`,
    body: 'The owner wants to transfer this channel to you. Accept or decline in Profile.',
  }),
  closed: (shop: string) => ({
    title: `${shop} has left Pipfold`,
    body: 'Its card, coupons and stamps are no longer in your Wallet.',
  }),
};

export const ledgerText = { writtenOff: 'Already spent when a visit was undone' };

export const signInText = {
  subject: (code: string) => `${code} is your Pipfold code`,
  heading: 'Your sign-in code',
  instruction: (minutes: number) => `Enter it in Pipfold within ${minutes} minutes. It works once.`,
  footer:
    'If you did not ask for a code, you can ignore this mail. No shop will ever ask you for it.',
};

export const landingText = {
  home: {
    title: 'Every shop’s card, in one wallet',
    message:
      'Collect stamps, points and coupons from the shops you love, and find new ones nearby.',
  },
  deadEnd: {
    title: 'This link no longer works',
    message: 'It may have been replaced or mistyped. Ask the shop for a new one.',
  },
  privatePip: (shop: string) => ({
    title: `A pip from ${shop}`,
    message: 'Open it in Pipfold to read it.',
  }),
  endedPip: (shop: string) => ({
    title: 'This offer has ended',
    message: `See what ${shop} has on now.`,
  }),
  invite: (shop: string) => ({
    title: `Join ${shop}`,
    message:
      'Keep your card, stamps and coupons on your phone. It’s free, and the shop never sees your e-mail or phone number.',
  }),
  staffInvite: (shop: string) => ({
    title: `Join the team at ${shop}`,
    message: 'Accept in Pipfold to add stamps and redeem coupons. This invite works once.',
  }),
  siteName: (shop: string) => `${shop} on Pipfold`,
};

export const wayInText = {
  heading: 'Open Pipfold',
  appStore: 'Get it on the App Store',
  play: 'Get it on Google Play',
  browser: 'Continue in the browser',
  app: 'Open the Pipfold app',
  afterInstalling: 'Once it is installed, open this link again.',
};
