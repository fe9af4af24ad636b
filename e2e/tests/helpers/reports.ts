import { readFile } from 'node:fs/promises';
import { expect } from '../../harness/test';

/** A headline figure or a chart's panel. */
export const figure = (page, name) => page.getByRole('group', { name, exact: true });

export const expectFigure = (page, name, value) =>
  expect(figure(page, name).getByText(value, { exact: true })).toBeVisible();

/** Has `member` collect a coupon and `cashier` redeem it, without the screens. */
export async function collectAndRedeem({ channelId, owner }, member, couponId, cashier = owner) {
  const { instanceId } = await member.call('collectCoupon', { couponId });
  const { nonce } = await member.call('issueRedeemToken', { instanceId });
  await cashier.call('redeem', { channelId, instanceId, nonce });
}

/** Presses a button, and gives the name and the lines of the file that it downloads. */
export async function downloadBy(page, name) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name }).click(),
  ]);
  return {
    name: file.suggestedFilename(),
    lines: (await readFile(await file.path(), 'utf8')).split('\r\n'),
  };
}
