import { expect, test } from '../harness/test';
import { button } from './helpers/pips';

test(
  'an owner sends a targeted pip by keyboard alone, and with reduced motion nothing moves',
  { tag: '@a11y' },
  async ({ newShop, open, desk }) => {
    const shop = await newShop();
    const [vip] = [await shop.addMember({}, { tags: ['vip'] }), await shop.addMember()];
    const page = await open(shop.owner, '/office/members', {
      viewport: { width: 1440, height: 900 },
      reducedMotion: 'reduce',
    });
    const animations = [];
    await page.exposeFunction('reportAnimation', (name) => animations.push(name));
    await page.evaluate(() =>
      addEventListener('animationstart', ({ target, animationName }) => {
        // A still spinner is an animation that starts paused.
        if (getComputedStyle(target).animationPlayState !== 'paused')
          window.reportAnimation(animationName);
      }),
    );

    async function tabTo(control) {
      await expect(control).toBeEnabled();
      for (let presses = 0; presses < 60; presses++) {
        if (await control.evaluate((element) => element === document.activeElement)) break;
        await page.keyboard.press('Tab');
      }
      await expect(control).toBeFocused();
    }
    const activate = (control, key = 'Enter') =>
      tabTo(control).then(() => page.keyboard.press(key));
    const type = (name, text) =>
      tabTo(page.getByRole('textbox', { name })).then(() => page.keyboard.type(text));

    await activate(page.getByRole('tab', { name: 'Campaigns' }));
    await activate(page.getByRole('button', { name: /New pip/ }).first());
    await type('Title', 'Tasting');
    await type('Message', 'At six.');
    await activate(button(page, 'Next'));
    await activate(page.getByRole('button', { name: /Change/ }));
    await activate(button(page.getByRole('dialog'), 'vip'), 'Space');
    await activate(button(page, 'Use this audience'));
    await activate(button(page, 'Next'));
    await activate(page.getByRole('button', { name: /^Publish/ }));

    await expect.poll(() => desk.pushes()).toMatchObject([{ userId: vip.id, title: 'Tasting' }]);
    expect(animations).toEqual([]);
  },
);
