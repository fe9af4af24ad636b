import type { CampaignContent } from '../campaigns/model';
import type { Category } from '../channels/model';
import type { Instant } from '../time';

export interface Pip extends CampaignContent {
  body: string;
  imageUrl: string | null;
  category: Category;
  publishAt: Instant;
  expireAt: Instant;
  couponId: string | null;
  status: 'scheduled' | 'live' | 'expired';
}
