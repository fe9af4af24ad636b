import { expect, it } from 'vitest';
import { html } from './html';

it('keeps values as text, once, however deeply templates nest', () => {
  const items = ['<b>', '"R&D"'].map((text) => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.text).toBe('<p><i>&lt;b&gt;</i><i>&quot;R&amp;D&quot;</i></p>');
});

it('leaves out what is absent, but not zero', () => {
  expect(html`${null}${undefined}${false}${0}`.text).toBe('0');
});
