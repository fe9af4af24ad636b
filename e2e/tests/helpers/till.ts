import type { Person } from '@pipfold/dev/stack/callables';
import { BLANK_STAMP_CARD } from '@pipfold/domain/stamps/draft';
import type { BrowserContextOptions, Locator, Page } from '@playwright/test';
import { test as base, expect } from '../../harness/test';
import { attachCamera } from './camera';
import { button, publish } from './pips';

export const MEMBER_QR = 'Your member QR code';
export const ADD_STAMP = 'Add stamp to Coffee card';

export const publishCard = (shop) =>
  publish(shop, 'stampCard', {
    ...BLANK_STAMP_CARD,
    title: 'Coffee card',
    reward: 'A free coffee',
    stampsRequired: 3,
  });

interface Till {
  page: Page;
  camera: Awaited<ReturnType<typeof attachCamera>>;
  /** The large result of the last scan or tap. */
  verdict: Locator;
  tap: (button: string | RegExp) => Promise<void>;
}

type OpenTill = (
  cashier: Person,
  channelId: string,
  options?: BrowserContextOptions,
) => Promise<Till>;

/** Adds `openTill`: the Scan screen on a device of its own, with its camera running. */
export const test = base.extend<{ openTill: OpenTill }>({
  openTill: ({ open }, use) =>
    use(async (cashier, channelId, options) => {
      const page = await open(cashier, 'about:blank', { channelId, ...options });
      const camera = await attachCamera(page);
      await page.goto('/office/scan');
      await expect(page.locator('video')).toBeVisible();
      return {
        page,
        camera,
        verdict: page.getByRole('main').getByRole('alert'),
        tap: (name) => button(page, name).click(),
      };
    }),
});

/** A screenshot of a whole screen, once the QR code of this name is on it. */
export async function screenWith(page: Page, code: string) {
  await expect(page.getByRole('img', { name: code })).toBeVisible();
  return page.screenshot({ animations: 'disabled' });
}
