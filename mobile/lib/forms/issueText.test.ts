import { expect, it } from 'vitest';
import { z } from 'zod';
import '@/lib/i18n/setup';
import { issueText } from './issueText';

it.each([
  ['Fill this in', z.string().trim().min(2), '  '],
  ['Use at least 2 characters', z.string().min(2), 'a'],
  ['Use at most 1,000 characters', z.string().max(1000), 'a'.repeat(1001)],
  ['Enter more than 0', z.number().positive(), 0],
  ['Enter 100 or less', z.number().max(100), 101],
  ['Enter a whole number', z.int(), 1.5],
  ['Choose one', z.enum(['food']), undefined],
  ['Choose at most 1', z.array(z.string()).max(1), ['a', 'b']],
])('says "%s"', (text, schema, input) => {
  expect(schema.safeParse(input, { error: issueText }).error.issues[0].message).toBe(text);
});
