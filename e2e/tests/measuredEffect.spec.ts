import { addMembers } from '@pipfold/dev/seed/addMembers';
import { DAY } from '@pipfold/domain/time';
import { difference } from 'es-toolkit';
import { expect, test } from '../harness/test';
import { button, reachLine, writePip } from './helpers/pips';

test(
  'a measured pip holds back a fifth, and says how many extra customers came in',
  { tag: '@lift' },
  async ({ newShop, open, desk, db, stack }) => {
    const shop = await newShop();
    const members = await addMembers(stack.services, shop.channel, 200);

    const office = await open(shop.owner, '/office/pip-editor');
    await writePip(office);
    await button(office, 'Next').click();
    await office.getByRole('switch', { name: 'Measure the effect' }).click();
    await button(office, 'Next').click();
    await expect(office.getByText('Goes to 160 members')).toBeVisible();
    await expect(office.getByText('Another 40, picked at random, are held back')).toBeVisible();
    await button(office, 'Publish').click();

    for (const [name, count] of Object.entries({ Pushed: 160, 'Held back': 40, Targeted: 200 })) {
      await expect(reachLine(office, name)).toHaveText(`${name}${count}`);
    }
    await expect(office.getByText('Too few to tell')).toBeVisible();

    const sent = (await db.notifications.get()).docs.map((item) => item.get('userId'));
    const heldBack = difference(
      members.map(({ user }) => user.id),
      sent,
    );
    for (const userId of [...sent.slice(0, 40), ...heldBack.slice(0, 2)]) {
      await shop.owner.call('counter.checkIn', { channelId: shop.channelId, userId });
    }
    await desk.advanceClock(8 * DAY);
    await office.reload();

    await expect(office.getByText('About 32 extra customers came in')).toBeVisible();
    await expect(office.getByText('The 95% range is +11 to +45 customers.')).toBeVisible();
    await expect(office.getByText('40 of 160 visited')).toBeVisible();
    await expect(office.getByText('2 of 40 visited')).toBeVisible();
  },
);
