import type { LinkTarget } from '@pipfold/domain/links/model';
import type { Context } from '../core/context';
import { randomId } from '../core/random';
import type { Work } from '../core/work';

export const urlOfLink = ({ services }: Context, token: string) =>
  `${services.config().linkOrigin}/l/${token}`;

/** Makes a link in this commit. Deleting `db.links.doc(token)` revokes it. */
export function createLink(work: Work, channelId: string, target: LinkTarget) {
  const token = randomId();
  work.create(work.db.links.doc(token), { ...target, id: token, channelId, createdAt: work.now });
  return { token, url: urlOfLink(work, token) };
}
