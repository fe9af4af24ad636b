import { expect, it } from 'vitest';
import '@/lib/i18n/setup';
import { posterHtml } from './poster';

it('keeps markup in a shop’s name and logo address as text', async () => {
  const channel = {
    name: '<b>Bo & Co</b>',
    logoUrl: 'x" onerror="',
    theme: 'mint',
    category: 'food',
  };
  const page = await posterHtml(channel, 'https://links.example.test/l/token');

  expect(page).toContain('&lt;b&gt;Bo &amp; Co&lt;/b&gt;');
  expect(page).not.toMatch(/<b>Bo|" onerror/);
});
