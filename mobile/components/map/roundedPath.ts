import type { Point } from '@pipfold/domain/places/geo';

const write = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function towards([x, y]: Point, [toX, toY]: Point, distance: number): Point {
  const share = Math.min(distance / (Math.hypot(toX - x, toY - y) || 1), 0.5);
  return [x + (toX - x) * share, y + (toY - y) * share];
}

/** A closed SVG path round `ring`, with each corner curved over the distance that `radiusAt` gives. */
export function roundedPath(ring: Point[], radiusAt: (corner: Point) => number) {
  const curves = ring.map((corner, index) => {
    const radius = radiusAt(corner);
    const from = towards(corner, ring.at(index - 1) ?? corner, radius);
    const to = towards(corner, ring[(index + 1) % ring.length] ?? corner, radius);
    return `${write(from)}Q${write(corner)} ${write(to)}`;
  });
  return `M${curves.join('L')}Z`;
}
