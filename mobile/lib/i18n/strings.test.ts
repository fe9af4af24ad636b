import { flattenObject } from 'es-toolkit';
import { t } from 'i18next';
import { expect, it, onTestFinished, vi } from 'vitest';
import { en } from './en';

it('picks plurals on an engine without Intl.PluralRules, as Hermes is', async () => {
  vi.stubGlobal('Intl', Object.create(Intl, { PluralRules: { value: undefined } }));
  onTestFinished(() => vi.unstubAllGlobals());
  await import('./setup');

  expect([0, 1, 1200].map((count) => t('common.points', { count }))).toEqual([
    '0 points',
    '1 point',
    '1,200 points',
  ]);
});

it('has both forms of every plural', () => {
  const keys = Object.keys(flattenObject(en));
  const stems = (suffix) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));

  expect(stems('_one').sort()).toEqual(stems('_other').sort());
});
