import { AxeBuilder } from '@axe-core/playwright';
import { DEMO_LOGINS } from '@pipfold/dev/demoLogins';
import { routesIn, withParams } from '@pipfold/dev/routes';
import { demoRouteParams } from '@pipfold/dev/seed/demoRouteParams';
import { fromRoot } from '@pipfold/dev/stack/paths';
import { kebabCase, partition } from 'es-toolkit';
import { expect, test } from '../harness/test';
import { standingAt } from './helpers/map';
import { button } from './helpers/pips';

const LOOKS = [
  { width: 320, colorScheme: 'dark', textSize: '100%' },
  { width: 390, colorScheme: 'light', textSize: '200%' },
  { width: 1440, colorScheme: 'light', textSize: '100%' },
];

const LONG_PERSON = 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff';
const LONG_SHOP = 'The Extraordinarily Good Neighbourhood Coffee & Tea Rooms';

const [officeRoutes, otherRoutes] = partition(routesIn(fromRoot('mobile/app')), (route) =>
  route.startsWith('/office'),
);

/** Runs in the page. Screens clip what sticks out, so the document's own width would show nothing. */
function stickingOut() {
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  return [...document.querySelectorAll('[dir=auto], button, input, textarea')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
    })
    .map((element) => `sticks out sideways: ${element.textContent || element.ariaLabel}`);
}

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

/** What is wrong with `path` in each look. The pictures are left in the test's output folder. */
async function faultsOf(page, path) {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();

  const faults = [];
  for (const { width, colorScheme, textSize } of LOOKS) {
    await page.setViewportSize({ width, height: 1200 });
    await page.emulateMedia({ colorScheme });
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), textSize);
    await expect(
      page.locator('[class*=animate-pulse]:visible, [aria-label=Loading]:visible'),
    ).toHaveCount(0);

    await page.screenshot({ path: test.info().outputPath(`${kebabCase(`${width} ${path}`)}.png`) });
    const found = [...(await seriousViolations(page)), ...(await page.evaluate(stickingOut))];
    faults.push(...found.map((fault) => `${path} at ${width}: ${fault}`));
  }
  return faults;
}

test.describe(
  'with long names, narrow, in the dark, in large text and wide',
  { tag: '@a11y' },
  () => {
    test.slow();

    let params, cafe, owner, customer;
    test.beforeEach(async ({ stack, newPerson, db }) => {
      await stack.seedDemo();
      params = await demoRouteParams(stack.services);
      [owner, customer] = [
        await newPerson(DEMO_LOGINS.owner),
        await newPerson(DEMO_LOGINS.customer),
      ];

      const { channelId } = params;
      cafe = (await db.channels.doc(channelId).get()).data();
      await owner.call('channels.update', { ...cafe, channelId, name: LONG_SHOP });
      await customer.call('account.saveProfile', { displayName: LONG_PERSON });
    });

    test("every route on the customer's side can be used", async ({ open, newPerson }) => {
      const page = await open(customer, '/', standingAt(cafe));
      const pageFor = {
        '/sign-in': await open(null),
        '/welcome': await open(await newPerson({ displayName: '' })),
      };
      const faults = [];
      for (const route of [...otherRoutes, '/no/such/page']) {
        faults.push(...(await faultsOf(pageFor[route] ?? page, withParams(route, params))));
      }
      expect(faults).toEqual([]);
    });

    test("every route on the channel's side can be used", async ({ open }) => {
      const page = await open(owner, '/', { channelId: params.channelId });
      const faults = [];
      for (const route of officeRoutes)
        faults.push(...(await faultsOf(page, withParams(route, params))));
      expect(faults).toEqual([]);
    });
  },
);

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
