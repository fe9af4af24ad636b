import { refuse } from '@pipfold/domain/refusals';
import { DAY } from '@pipfold/domain/time';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import type { Handler } from '../core/handler';
import { eachDuePage, type Sweep } from '../core/sweep';
import { unlessConflict } from '../core/transact';
import type { MediaFile } from './records';

type Listing = Omit<MediaFile, 'bytes'>;

const RECHECK_AFTER = 30 * DAY;

const listings = ({ db }: Context) =>
  db.media.select('channelId', 'url', 'checkAt') as Query<Listing>;

async function isShown({ db }: Context, url: string) {
  const uses: Query<unknown>[] = [
    db.channels.where('logoUrl', '==', url),
    db.campaigns.where('draft.imageUrl', '==', url),
    db.pips.where('imageUrl', '==', url),
  ];
  for (const use of uses) {
    if (!(await use.limit(1).get()).empty) return true;
  }
  return false;
}

async function removeIfUnused(context: Context, file: QueryDocumentSnapshot<Listing>) {
  // The same image may be uploaded again meanwhile, and then it has to stay.
  const unchanged = { lastUpdateTime: file.updateTime };
  await unlessConflict(
    (await isShown(context, file.data().url))
      ? file.ref.update({ checkAt: context.now + RECHECK_AFTER }, unchanged)
      : file.ref.delete(unchanged),
  );
}

export const removeImage: Handler<'media.remove'> = async (call, { url }) => {
  const [file] = (await listings(call).where('url', '==', url).get()).docs;
  if (!file) return;
  const channel = (await call.db.channels.doc(file.data().channelId).get()).data();
  if (channel?.ownerId !== call.userId) refuse('notAllowed');
  await removeIfUnused(call, file);
};

export const removeUnusedImages: Sweep = (context) =>
  eachDuePage(listings(context).where('checkAt', '<=', context.now), (page) =>
    Promise.all(page.map((file) => removeIfUnused(context, file))),
  );
