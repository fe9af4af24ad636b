import type { Handler } from '../core/handler';
import { once } from '../core/once';
import { transact } from '../core/transact';
import type { Work } from '../core/work';
import { createLink, urlOfLink } from './createLink';

const invitesOf = (work: Work, channelId: string) =>
  work.query(work.db.links.where('channelId', '==', channelId).where('kind', '==', 'invite'));

export const invite: Handler<'links.invite'> = (call, { channelId }) =>
  transact(call, async (work) => {
    const [current] = await invitesOf(work, channelId);
    const token = current?.id ?? createLink(work, channelId, { kind: 'invite' }).token;
    return { url: urlOfLink(work, token) };
  });

export const resetInvite: Handler<'links.resetInvite'> = (call, { channelId }) =>
  transact(
    call,
    once(call, async (work) => {
      for (const { id } of await invitesOf(work, channelId)) work.delete(work.db.links.doc(id));
      createLink(work, channelId, { kind: 'invite' });
    }),
  );
