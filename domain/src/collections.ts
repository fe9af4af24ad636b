import type { User } from './account/model';
import type { ActivityEntry, DayTotalsShard, MonthTotals } from './activity/model';
import type { SavedAudience } from './audiences/model';
import type { Automation } from './automations/model';
import type { Campaign, Grant } from './campaigns/model';
import type { Channel } from './channels/model';
import type { Coupon, CouponInstance } from './coupons/model';
import type { InboxItem } from './inbox/model';
import type { Link } from './links/model';
import type { ChannelTags, Member, Membership } from './members/model';
import type { Pip } from './pips/model';
import type { StaffRole } from './staff/model';
import type { StampCard, StampProgress } from './stamps/model';

/** The collections that the app may read, as far as firestore.rules allows, and what each holds. */
export interface Collections {
  users: User;
  channels: Channel;
  staffRoles: StaffRole;
  memberships: Membership;
  members: Member;
  channelTags: ChannelTags;
  audiences: SavedAudience;
  campaigns: Campaign;
  automations: Automation;
  grants: Grant;
  pips: Pip;
  coupons: Coupon;
  couponInstances: CouponInstance;
  stampCards: StampCard;
  stampProgress: StampProgress;
  notifications: InboxItem;
  links: Link;
  activity: ActivityEntry;
  dayTotals: DayTotalsShard;
  monthTotals: MonthTotals;
}

export type CollectionName = keyof Collections;
