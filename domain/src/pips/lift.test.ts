import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { effectOf, heldBackCountOf, rateDifferenceOf } from './lift';

const trialOf = ([visited, size], [heldBackVisited, heldBackSize]) => ({
  sent: { visited, size },
  heldBack: { visited: heldBackVisited, size: heldBackSize },
});

/** Draws groups in which each person visits with chance `rate`, by the Park–Miller generator. */
function groupsFrom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (size, rate) => {
    let visited = 0;
    for (let person = 0; person < size; person++) {
      state = (state * 48_271) % modulus;
      if (state / modulus < rate) visited += 1;
    }
    return { size, visited };
  };
}

describe('Newcombe’s interval', () => {
  it.each([
    [[56, 70], [48, 80], 0.0524, 0.3339],
    [[9, 10], [3, 10], 0.1705, 0.809],
    [[5, 56], [0, 29], -0.0381, 0.1926],
    [[0, 10], [0, 20], -0.1611, 0.2775],
    [[10, 10], [0, 20], 0.6791, 1],
  ])('for %j against %j runs from %d to %d', (sent, heldBack, low, high) => {
    expect(rateDifferenceOf(trialOf(sent, heldBack))).toMatchObject({
      low: expect.closeTo(low, 4),
      high: expect.closeTo(high, 4),
    });
  });

  it.each([
    [0.1, 0],
    [0.1, 0.05],
    [0.3, 0],
    [0.3, 0.05],
  ])('at a base rate of %d holds an effect of %d in 93 to 97 of 100 runs', (base, effect) => {
    const runs = 2000;
    const people = 1000;
    const heldBack = heldBackCountOf(people);
    const drawGroup = groupsFrom(1);
    let held = 0;
    for (let run = 0; run < runs; run++) {
      const { low, high } = rateDifferenceOf({
        sent: drawGroup(people - heldBack, base + effect),
        heldBack: drawGroup(heldBack, base),
      });
      if (low <= effect && effect <= high) held += 1;
    }
    expect(held / runs).toBeGreaterThanOrEqual(0.93);
    expect(held / runs).toBeLessThanOrEqual(0.97);
  });

  it('holds its estimate and never claims more customers than were sent the pip', () => {
    const group = fc
      .integer({ min: 1, max: 100_000 })
      .chain((size) => fc.tuple(fc.nat(size), fc.constant(size)));
    fc.assert(
      fc.property(group, group, (sent, heldBack) => {
        const { low, extra, high } = effectOf(trialOf(sent, heldBack));
        const ordered = [-sent[1], low, extra, high, sent[1]];
        expect(ordered.toSorted((a, b) => a - b)).toEqual(ordered);
        expect(ordered).not.toContain(NaN);
      }),
      { seed: 1 },
    );
  });
});

describe('the effect in customers', () => {
  it.each([
    ['more', [240, 800], [40, 200], 80],
    ['fewer', [80, 800], [40, 200], -80],
    ['tooFewToTell', [20, 160], [4, 40], 4],
    ['tooFewToTell', [0, 160], [0, 40], 0],
  ])('is %s for %j against %j', (verdict, sent, heldBack, extra) => {
    expect(effectOf(trialOf(sent, heldBack))).toMatchObject({ verdict, extra });
  });
});
