import { expect, it } from 'vitest';
import { placeLabels } from './placeLabels';

const SCREEN = { width: 400, height: 400 };

const town = (name, x, y) => ({ name, at: [x, y], population: 5000 });
const names = (towns) => placeLabels(towns, SCREEN, []).map(({ name }) => name);

it('gives the room to the earlier of two names that would touch', () => {
  const towns = [town('Large', 100, 100), town('Small', 130, 105), town('Apart', 300, 300)];
  expect(names(towns)).toEqual(['Large', 'Apart']);
});

it('leaves out a name far off the screen', () => {
  expect(names([town('Away', 2000, 100), town('Here', 300, 300)])).toEqual(['Here']);
});

it('moves a name from under a marker to just below it', () => {
  const [label] = placeLabels([town('Covered', 100, 100)], SCREEN, [[110, 100]]);
  expect(label.at).toEqual([100, 130]);
});
