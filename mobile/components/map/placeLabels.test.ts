import { expect, it } from 'vitest';
import { placeLabels } from './placeLabels';

const town = (name, x, y) => ({ name, at: [x, y], population: 5000 });
const names = (towns, taken = []) =>
  placeLabels(towns, { width: 400, height: 400 }, taken).map(({ name }) => name);

it('gives the room to the earlier of two names that would touch', () => {
  const towns = [town('Large', 100, 100), town('Small', 130, 105), town('Apart', 300, 300)];
  expect(names(towns)).toEqual(['Large', 'Apart']);
});

it('leaves out a name under a marker or far off the screen', () => {
  const towns = [town('Covered', 100, 100), town('Away', 2000, 100), town('Free', 300, 300)];
  expect(names(towns, [[110, 100]])).toEqual(['Free']);
});
