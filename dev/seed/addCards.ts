import { randomUUID } from 'node:crypto';
import type { User } from '@pipfold/domain/account/model';
import { CARD_THEMES, type Channel } from '@pipfold/domain/channels/model';
import { openContext } from '@pipfold/functions/core/context';
import type { Services } from '@pipfold/functions/core/services';
import { transact } from '@pipfold/functions/core/transact';
import { enrol } from '@pipfold/functions/members/membership';
import { range } from 'es-toolkit';

/** Makes `user` a member of `count` copies of a channel, named "Shop 1" onwards. */
export async function addCards(services: Services, user: User, model: Channel, count: number) {
  return transact(await openContext(services), (work) =>
    Promise.all(
      range(count).map((index) => {
        const theme = CARD_THEMES[index % CARD_THEMES.length] ?? model.theme;
        const channel = { ...model, id: randomUUID(), name: `Shop ${index + 1}`, theme };
        work.create(work.db.channels.doc(channel.id), channel);
        return enrol(work, channel, user);
      }),
    ),
  );
}
