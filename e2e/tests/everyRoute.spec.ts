import { AxeBuilder } from '@axe-core/playwright';
import { DEMO_LOGINS } from '@pipfold/dev/demoLogins';
import { routesIn, withParams } from '@pipfold/dev/routes';
import { demoRouteParams } from '@pipfold/dev/seed/demoRouteParams';
import { fromRoot } from '@pipfold/dev/stack/paths';
import { MINUTE } from '@pipfold/domain/time';
import { kebabCase, partition } from 'es-toolkit';
import { expect, test } from '../harness/test';
import { standingAt } from './helpers/map';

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

test(
  'every route can be used with long names, narrow and dark, in large text and wide',
  { tag: '@a11y' },
  async ({ stack, newPerson, open, db }) => {
    test.setTimeout(15 * MINUTE);
    await stack.seedDemo();
    const params = await demoRouteParams(stack.services);
    const owner = await newPerson(DEMO_LOGINS.owner);
    const customer = await newPerson(DEMO_LOGINS.customer);

    const { channelId } = params;
    const cafe = (await db.channels.doc(channelId).get()).data();
    await owner.call('channels.update', { ...cafe, channelId, name: LONG_SHOP });
    await customer.call('account.saveProfile', { displayName: LONG_PERSON });

    const faults = [];
    const visit = async (page, route) =>
      faults.push(...(await faultsOf(page, withParams(route, params))));

    const phone = await open(customer, '/', standingAt(cafe));
    const pageFor = {
      '/sign-in': await open(null),
      '/welcome': await open(await newPerson({ displayName: '' })),
    };
    for (const route of [...otherRoutes, '/no/such/page'])
      await visit(pageFor[route] ?? phone, route);

    const office = await open(owner, '/', { channelId });
    for (const route of officeRoutes) await visit(office, route);

    expect(faults).toEqual([]);
  },
);
