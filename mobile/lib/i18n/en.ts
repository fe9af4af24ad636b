import account from '@/locales/en/account.json';
import activity from '@/locales/en/activity.json';
import audiences from '@/locales/en/audiences.json';
import automations from '@/locales/en/automations.json';
import campaigns from '@/locales/en/campaigns.json';
import channel from '@/locales/en/channel.json';
import common from '@/locales/en/common.json';
import coupons from '@/locales/en/coupons.json';
import dashboard from '@/locales/en/dashboard.json';
import explore from '@/locales/en/explore.json';
import inbox from '@/locales/en/inbox.json';
import links from '@/locales/en/links.json';
import loyalty from '@/locales/en/loyalty.json';
import media from '@/locales/en/media.json';
import members from '@/locales/en/members.json';
import pips from '@/locales/en/pips.json';
import refusals from '@/locales/en/refusals.json';
import reports from '@/locales/en/reports.json';
import scan from '@/locales/en/scan.json';
import staff from '@/locales/en/staff.json';
import stamps from '@/locales/en/stamps.json';
import wallet from '@/locales/en/wallet.json';

/** Every English string, under the name of its file: `t('members.title')`. */
export const en = {
  account,
  activity,
  audiences,
  automations,
  campaigns,
  channel,
  common,
  coupons,
  dashboard,
  explore,
  inbox,
  links,
  loyalty,
  media,
  members,
  pips,
  refusals,
  reports,
  scan,
  staff,
  stamps,
  wallet,
};
