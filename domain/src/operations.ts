import type { z } from 'zod';
import { accountOperations } from './account/operations';
import { audienceOperations } from './audiences/operations';
import { automationOperations } from './automations/operations';
import { campaignOperations } from './campaigns/operations';
import { channelOperations } from './channels/operations';
import { counterOperations } from './counter/operations';
import { couponOperations } from './coupons/operations';
import { erasureOperations } from './erasure/operations';
import { inboxOperations } from './inbox/operations';
import { linkOperations } from './links/operations';
import { mediaOperations } from './media/operations';
import { memberOperations } from './members/operations';
import { pipOperations } from './pips/operations';
import { placeOperations } from './places/operations';
import { reportOperations } from './reports/operations';
import { staffOperations } from './staff/operations';
import type { OutputOfOperation } from './operation';

/** Everything the app can ask of the server. The client and the handlers are typed from this. */
export const operations = {
  ...accountOperations,
  ...audienceOperations,
  ...automationOperations,
  ...campaignOperations,
  ...channelOperations,
  ...counterOperations,
  ...couponOperations,
  ...erasureOperations,
  ...inboxOperations,
  ...linkOperations,
  ...mediaOperations,
  ...memberOperations,
  ...pipOperations,
  ...placeOperations,
  ...reportOperations,
  ...staffOperations,
};

type Operations = typeof operations;

export type OperationName = keyof Operations;
export type AccessOf<Name extends OperationName> = Operations[Name]['access'];
/** What a caller sends. */
export type InputOf<Name extends OperationName> = z.input<Operations[Name]['input']>;
/** What a handler receives, tidied and checked. */
export type ParsedInputOf<Name extends OperationName> = z.output<Operations[Name]['input']>;
export type OutputOf<Name extends OperationName> = OutputOfOperation<Operations[Name]>;
