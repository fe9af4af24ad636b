import { DEFAULT_LOYALTY } from '@pipfold/domain/channels/model';
import { geohashForLocation } from 'geofire-common';
import type { Handler } from '../core/handler';
import { once } from '../core/once';
import { randomId } from '../core/random';
import { transact } from '../core/transact';
import { giveRole } from '../staff/giveRole';

export const createChannel: Handler<'channels.create'> = (call, form) =>
  transact(
    call,
    once(call, async (work) => {
      const id = randomId();
      work.create(work.db.channels.doc(id), {
        ...form,
        id,
        ownerId: call.userId,
        logoUrl: null,
        geohash: geohashForLocation([form.lat, form.lng]),
        loyalty: DEFAULT_LOYALTY,
        offers: [],
        status: 'active',
        createdAt: work.now,
      });
      await giveRole(work, id, call.user, 'owner');
      return { channelId: id };
    }),
  );
