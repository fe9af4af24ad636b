import type { User } from '@pipfold/domain/account/model';
import type { Channel } from '@pipfold/domain/channels/model';
import type { AccessOf, OperationName, OutputOf, ParsedInputOf } from '@pipfold/domain/operations';
import type { StaffRole } from '@pipfold/domain/staff/model';
import type { Context } from './context';
import type { Job } from './jobs';
import type { Sweep } from './sweep';

export interface Requester {
  userId: string;
  /** The same for a request and its retries, or null where the caller sent no request id. */
  receiptId: string | null;
}

export type PublicCall = Context & { ip: string };
export type UserCall = Context & Requester & { user: User };
export type ChannelCall = Context & Requester & { channel: Channel; role: StaffRole };

interface CallFor {
  anyone: PublicCall;
  signedIn: UserCall;
  team: ChannelCall;
  owner: ChannelCall;
}

/** Runs after the caller's access and input have been checked. */
export type Handler<Name extends OperationName> = (
  call: CallFor[AccessOf<Name>],
  input: ParsedInputOf<Name>,
) => Promise<OutputOf<Name>>;

export type Handlers = { [Name in OperationName]: Handler<Name> };

/** All that one folder of the server contributes. */
export interface Area {
  handlers: Partial<Handlers>;
  jobs?: Job<never>[];
  sweeps?: Sweep[];
}
