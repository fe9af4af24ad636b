import type { Instant } from '../time';

export const CATEGORIES = ['food', 'beauty', 'retail', 'fitness', 'services', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CARD_THEMES = [
  'berry',
  'amber',
  'mint',
  'sky',
  'violet',
  'coral',
  'forest',
  'ink',
] as const;
export type CardTheme = (typeof CARD_THEMES)[number];

export const MOST_CHANNELS_OWNED = 20;

/** `closing` lasts from an owner's "Delete" until the last document is gone. */
export type ChannelStatus = 'active' | 'suspended' | 'closing';

/** Enough to draw a channel's name and logo without reading the channel. */
export interface Brand {
  name: string;
  logoUrl: string | null;
  theme: CardTheme;
  category: Category;
}

export interface LoyaltySettings {
  pointsPerVisit: number;
  /** The points at which a member is promoted, or null where the tier is set by hand only. */
  silverAt: number | null;
  goldAt: number | null;
}

export const DEFAULT_LOYALTY: LoyaltySettings = {
  pointsPerVisit: 10,
  silverAt: null,
  goldAt: null,
};

/** A live public pip, as the map needs it. */
export interface PublicOffer {
  pipId: string;
  title: string;
  category: Category;
  expireAt: Instant;
}

/** Readable by everyone who is signed in, so it holds no token and no counter. */
export interface Channel extends Brand {
  id: string;
  ownerId: string;
  /** The street line, as the owner typed it. */
  address: string;
  /** The town or neighbourhood, as the place search named it. */
  area: string;
  lat: number;
  lng: number;
  geohash: string;
  timeZone: string;
  currency: string;
  loyalty: LoyaltySettings;
  offers: PublicOffer[];
  /** The searches of the map that find this channel, from `listingsOf`. */
  listings: string[];
  status: ChannelStatus;
  createdAt: Instant;
}

export const brandOf = ({ name, logoUrl, theme, category }: Brand): Brand => ({
  name,
  logoUrl,
  theme,
  category,
});
