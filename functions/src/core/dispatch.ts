import { refusalOf } from '@pipfold/domain/fields';
import { heldId, seatId } from '@pipfold/domain/ids';
import type { Access } from '@pipfold/domain/operation';
import { operations, type OperationName } from '@pipfold/domain/operations';
import { Refusal, refuse } from '@pipfold/domain/refusals';
import { cloneDeepWith } from 'es-toolkit';
import type { z } from 'zod';
import type { Context } from './context';
import type { Handlers } from './handler';

export interface Caller {
  userId: string | null;
  ip?: string;
  requestId?: string;
}

// A length limit can cut an emoji in half, and Firestore cannot store the half that is left.
const wellFormed = <Value>(value: Value) =>
  cloneDeepWith(value, (part) => (typeof part === 'string' ? part.toWellFormed() : undefined));

/** The tidied value, or a refusal that names the first field at fault. */
export function parseOrRefuse<Value>(schema: z.ZodType<Value>, data: unknown): Value {
  const parsed = schema.safeParse(data);
  if (parsed.success) return wellFormed(parsed.data);

  const [issue] = parsed.error.issues;
  const field = issue?.path.join('.') || 'request';
  throw (issue && refusalOf(issue)) ?? new Refusal('invalidInput', { field });
}

async function admitUser({ db }: Context, userId: string) {
  // A deleted account's token stays valid for up to an hour.
  return { user: (await db.users.doc(userId).get()).data() ?? refuse('signInRequired') };
}

async function admitToChannel(
  { db }: Context,
  userId: string,
  channelId: string,
  access: 'team' | 'owner',
) {
  const [roleSnapshot, channelSnapshot] = await Promise.all([
    db.staffRoles.doc(seatId(channelId, userId)).get(),
    db.channels.doc(channelId).get(),
  ]);
  const role = roleSnapshot.data();
  const channel = channelSnapshot.data();

  const admitted = role?.role === 'owner' || (role?.role === 'staff' && access === 'team');
  if (!admitted) refuse('notAllowed');
  if (!channel || channel.status === 'closing') refuse('notFound');
  return { channel, role };
}

/** The one way into an operation: sign-in, then input, then role, then the handler. */
export async function dispatch(
  context: Context,
  handlers: Handlers,
  { userId, ip = '', requestId }: Caller,
  name: OperationName,
  data: unknown,
): Promise<unknown> {
  const { access, input: schema }: { access: Access; input: z.ZodType } = operations[name];
  const handle = handlers[name] as (call: object, input: unknown) => Promise<unknown>;
  if (access === 'anyone') return handle({ ...context, ip }, parseOrRefuse(schema, data));

  if (!userId) refuse('signInRequired');
  const input = parseOrRefuse(schema, data);
  const standing =
    access === 'signedIn'
      ? await admitUser(context, userId)
      : await admitToChannel(context, userId, (input as { channelId: string }).channelId, access);

  const receiptId = requestId ? heldId(userId, `${name}_${requestId}`) : null;
  return handle({ ...context, ...standing, userId, receiptId }, input);
}
