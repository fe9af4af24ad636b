import { describe, expect, it } from 'vitest';
import { excerptOf, PIP_LIMITS } from './model';

describe('an excerpt', () => {
  it('is a short body on one line', () => {
    expect(excerptOf('Buns at three.\n\nBring a friend.')).toBe('Buns at three. Bring a friend.');
  });

  it('cuts a long body between characters, and says so', () => {
    expect(excerptOf('🥐'.repeat(400))).toBe(`${'🥐'.repeat(PIP_LIMITS.excerpt)}…`);
  });
});
