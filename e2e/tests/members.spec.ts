import { DAY } from '@pipfold/domain/time';
import { expect, test } from '../harness/test';
import { button, writePip } from './helpers/pips';

const rows = (page) => page.getByRole('button', { name: /No\. \d{6}/ });
const row = (page, name) => rows(page).filter({ hasText: name });

async function expectListed(page, names) {
  await expect(rows(page)).toHaveCount(names.length);
  for (const name of names) await expect(row(page, name)).toBeVisible();
}

async function shopWithMembers(newShop) {
  const shop = await newShop();
  const zoe = await shop.addMember({ displayName: 'Zoë Müller' }, { tags: ['vip'], tier: 'gold' });
  await shop.addMember({ displayName: '陳大文' }, { tags: ['vip'], lastVisitAt: Date.now() - DAY });
  await shop.addMember({ displayName: 'Omar Haddad' });
  return { ...shop, zoe };
}

test('an owner finds members by name, number and filters, and writes to those found', async ({
  newShop,
  open,
}) => {
  const { owner, channelId, zoe } = await shopWithMembers(newShop);
  const page = await open(owner, '/office/members', { channelId });
  await expectListed(page, ['Zoë Müller', '陳大文', 'Omar Haddad']);

  for (const [text, name] of [
    ['MULLER', 'Zoë Müller'],
    ['大文', '陳大文'],
    [zoe.memberNo, 'Zoë Müller'],
  ]) {
    await page.getByRole('searchbox').fill(text);
    await expectListed(page, [name]);
  }
  await page.getByRole('searchbox').fill('nobody');
  await button(page, 'Show all members').click();

  await button(page, 'Filter').click();
  const filters = page.getByRole('dialog', { name: 'Filter members' });
  await button(filters, 'vip').click();
  await expect(button(filters, 'Show 2 members')).toBeVisible();
  await button(filters, 'Visited within').click();
  await button(filters, 'Show 1 member').click();
  await expectListed(page, ['陳大文']);

  await button(page, 'Send a pip to these members').click();
  await writePip(page);
  await button(page, 'Next').click();
  await expect(page.getByText('1 of 3 members')).toBeVisible();
});

test('a saved audience is one tap away afterwards', async ({ newShop, open }) => {
  const { owner, channelId } = await shopWithMembers(newShop);
  const page = await open(owner, '/office/pip-editor', { channelId });

  await writePip(page);
  await button(page, 'Next').click();
  await button(page, 'Change audience').click();
  const picker = page.getByRole('dialog', { name: 'Audience' });
  await button(picker, 'Lapsed').click();
  await expect(picker.getByText('Nobody matches.')).toBeVisible();
  await button(picker, 'Gold members').click();
  await button(picker, 'vip').click();
  await expect(picker.getByText('Gold members tagged “vip”')).toBeVisible();
  await expect(picker.getByText('Zoë Müller')).toBeVisible();

  await button(picker, 'Save for next time').click();
  await picker.getByLabel('Audience name').fill('Inner circle');
  await button(picker, 'Save').click();
  await expect(button(picker, 'Inner circle')).toHaveAttribute('aria-pressed', 'true');

  await page.goto('/office/members');
  await button(page, 'Inner circle').click();
  await expectListed(page, ['Zoë Müller']);
});

test('the back office tags and promotes many at once, then renames and deletes the tag', async ({
  newShop,
  open,
}) => {
  const { owner, channelId } = await shopWithMembers(newShop);
  const page = await open(owner, '/office/members', {
    channelId,
    viewport: { width: 1440, height: 900 },
  });

  await page.getByRole('checkbox', { name: 'Select all shown' }).click();
  await page.getByRole('checkbox', { name: 'Select 陳大文' }).click();
  await button(page, 'Tag').click();
  await expect(button(page, 'vip · 1 of 2')).toBeVisible();
  await page.getByLabel('New tag').fill(' Oat Milk ');
  await button(page, 'Save').click();
  await expect(row(page, 'oat milk')).toHaveCount(2);
  await expect(row(page, 'vip')).toHaveCount(2);

  await page.getByRole('checkbox', { name: 'Select Omar Haddad' }).click();
  await button(page, 'Set tier').click();
  await page.getByRole('radio', { name: 'Silver' }).click();
  await button(page, 'Save').click();
  await expect(row(page, 'Omar Haddad')).toContainText('Silver');

  await button(page, 'Manage tags').click();
  await button(page, 'Delete “vip”').click();
  await button(page, 'Delete tag').click();
  await button(page, 'Rename “oat milk”').click();
  await page.getByLabel('New name').fill('Vegan');
  await button(page, 'Rename').click();
  await button(page, 'vegan 2 members').click();
  await expectListed(page, ['Zoë Müller', 'Omar Haddad']);
  await expect(row(page, 'vip')).toHaveCount(0);
});

test('an owner edits a member, and a note survives a save that fails', async ({
  newShop,
  open,
  allowConsoleError,
}) => {
  const { owner, channelId } = await shopWithMembers(newShop);
  const page = await open(owner, '/office/members', { channelId });
  await row(page, 'Zoë Müller').click();

  await button(page, 'Edit tags').click();
  await button(page.getByRole('dialog'), 'vip').click();
  await page.getByLabel('New tag').fill('student');
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Silver' }).click();
  await expect(page.getByText('Silver').filter({ visible: true })).toHaveCount(2);

  await page.getByRole('textbox', { name: 'Note' }).fill('Flat white');
  allowConsoleError(/ERR_FAILED/);
  await page.route('**/us-central1/members', (route) => route.abort(), { times: 1 });
  await button(page, 'Save note').click();
  await expect(page.getByText('No connection. Check your network')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save note').click();
  await expect(button(page, 'Save note')).toBeHidden();

  await button(page, 'Back').click();
  await expect(row(page, 'Zoë Müller')).toContainText(/Silver.*student$/);
});

test('staff read members and can change nothing', async ({ newShop, open }) => {
  const { owner, channelId, addStaff, zoe } = await shopWithMembers(newShop);
  await owner.call('members.saveNote', { channelId, userId: zoe.id, note: 'Flat white' });
  const page = await open(await addStaff(), '/office/members', { channelId });

  await button(page, 'Gold members').click();
  await expectListed(page, ['Zoë Müller']);
  await expect(
    page.getByRole('button', { name: /Invite|Select|Manage|Send a pip|Export/ }),
  ).toHaveCount(0);

  await row(page, 'Zoë Müller').click();
  await expect(page.getByText('Flat white')).toBeVisible();
  await expect(
    page.getByRole('textbox').or(page.getByRole('radio')).or(button(page, 'Edit tags')),
  ).toHaveCount(0);
  await expect(page.getByText(zoe.email)).toHaveCount(0);
});
