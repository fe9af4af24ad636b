// Everything that start-up does not need, as one chunk: Metro would load at start-up
// whatever two separate chunks had in common.
export * from '@/account/screens';
export * from '@/channel/campaigns/screens';
export * from '@/channel/campaigns/automations/screens';
export * from '@/channel/campaigns/coupons/screens';
export * from '@/channel/campaigns/pips/screens';
export * from '@/channel/campaigns/stamps/screens';
export * from '@/channel/dashboard/screens';
export * from '@/channel/loyalty/screens';
export * from '@/channel/members/screens';
export * from '@/channel/reports/screens';
export * from '@/channel/scan/screens';
export * from '@/channel/settings/screens';
export * from '@/channel/staff/screens';
export * from '@/customer/channel/screens';
export * from '@/customer/coupons/screens';
export * from '@/customer/explore/screens';
export * from '@/customer/inbox/screens';
export * from '@/customer/links/screens';
export * from '@/customer/pips/screens';
export * from '@/customer/wallet/screens';
