import { requireOpen } from '@pipfold/domain/channels/requireOpen';
import { refuse } from '@pipfold/domain/refusals';
import { STAFF_LIMITS, type StaffInvite } from '@pipfold/domain/staff/model';
import type { Context } from '../core/context';
import { readAll } from '../core/database';
import type { Handler } from '../core/handler';
import { once } from '../core/once';
import { requireOwn } from '../core/requireOwn';
import { requireRoom } from '../core/requireRoom';
import { transact, transactWithoutLocks } from '../core/transact';
import { createLink, urlOfLink } from '../links/createLink';
import { giveRole } from './giveRole';
import { roleRef, staffOf } from './queries';

/** A channel's unused invites, expired ones included, oldest first. */
export async function invitesOf(context: Context, channelId: string): Promise<StaffInvite[]> {
  const links = await readAll(
    context.db.links.where('channelId', '==', channelId).where('kind', '==', 'staff'),
  );
  return links
    .filter((link) => link.kind === 'staff')
    .map(({ id, expiresAt }) => ({ token: id, url: urlOfLink(context, id), expiresAt }))
    .sort((a, b) => a.expiresAt - b.expiresAt);
}

export const listInvites: Handler<'staff.listInvites'> = async (call, { channelId }) =>
  (await invitesOf(call, channelId)).filter(({ expiresAt }) => call.now < expiresAt);

export const invite: Handler<'staff.invite'> = (call, { channelId }) =>
  transact(
    call,
    once(call, async (work) => {
      const invites = await invitesOf(work, channelId);
      const expired = invites.filter(({ expiresAt }) => work.now >= expiresAt);
      for (const { token } of expired) work.delete(work.db.links.doc(token));
      if (invites.length - expired.length >= STAFF_LIMITS.openInvites) {
        refuse('limitReached', { limit: STAFF_LIMITS.openInvites });
      }

      const expiresAt = work.now + STAFF_LIMITS.inviteLifetime;
      return { ...createLink(work, channelId, { kind: 'staff', expiresAt }), expiresAt };
    }),
  );

export const revokeInvite: Handler<'staff.revokeInvite'> = (call, { token }) =>
  transact(
    call,
    once(call, async (work) => {
      const ref = work.db.links.doc(token);
      if (requireOwn(call, await work.get(ref)).kind !== 'staff') refuse('notFound');
      work.delete(ref);
    }),
  );

export const acceptInvite: Handler<'staff.accept'> = (call, { token }) =>
  transactWithoutLocks(
    call,
    once(call, async (work) => {
      const ref = work.db.links.doc(token);
      const link = await work.get(ref);
      if (link?.kind !== 'staff' || work.now >= link.expiresAt) refuse('inviteExpired');
      const { id: channelId } = requireOpen(await work.get(work.db.channels.doc(link.channelId)));

      const current = await work.get(roleRef(work, channelId, call.userId));
      if (current && current.role !== 'former') refuse('alreadyOnTeam');
      await requireRoom(staffOf(work, channelId), STAFF_LIMITS.teamSize);

      work.delete(ref);
      await giveRole(work, channelId, call.user, 'staff');
      return { channelId };
    }),
  );
