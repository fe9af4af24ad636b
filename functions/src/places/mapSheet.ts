import { project, TILE, unproject, worldWidth, wrap, type Point } from '@pipfold/domain/places/geo';
import type { MapSheet, SheetFrame, Town } from '@pipfold/domain/places/model';
import { range, round } from 'es-toolkit';
import { cutShores, signedArea } from './cutShores';
import { gazetteer, readWaterColumn, WATER_ZOOM } from './dataFiles';

const TOWNS = { perTile: 40, most: 1500 };

// In square pixels. Anything smaller would be a speck.
const SMALLEST_SHORE = 6;

const tidy = ([x, y]: Point): Point => [round(x, 1), round(y, 1)];

function waterIn({ zoom, left, top, columns, rows }: SheetFrame) {
  const tilesPerFile = 2 ** (zoom - WATER_ZOOM.filed);
  const scale = 2 ** (zoom - WATER_ZOOM.measured);
  const filedColumns = 2 ** WATER_ZOOM.filed;
  const filed = (first: number, count: number) =>
    range(Math.floor(first / tilesPerFile), Math.ceil((first + count) / tilesPerFile));

  const shores = filed(left, columns).flatMap((column) => {
    const tiles = readWaterColumn((column + filedColumns) % filedColumns);
    return filed(top, rows).flatMap((row) => {
      const cornerX = (column * tilesPerFile - left) * TILE;
      const cornerY = (row * tilesPerFile - top) * TILE;
      return (tiles[row] ?? []).map((ring) =>
        ring.map(([x, y]): Point => [cornerX + x * scale, cornerY + y * scale]),
      );
    });
  });

  return cutShores(shores, [0, 0], [columns * TILE, rows * TILE])
    .filter((ring) => Math.abs(signedArea(ring)) >= SMALLEST_SHORE)
    .map((ring) => ring.map(tidy));
}

function townsIn({ zoom, left, top, columns, rows }: SheetFrame) {
  const north = unproject([0, top * TILE], zoom).lat;
  const south = unproject([0, (top + rows) * TILE], zoom).lat;
  const halfWidth = (columns * TILE) / 2;
  const most = Math.min(columns * rows * TOWNS.perTile, TOWNS.most);

  const towns: Town[] = [];
  for (const row of gazetteer().places) {
    if (row[1] < south || row[1] > north) continue;
    const [name, lat, lng, population] = row;
    const [x, y] = project({ lat, lng }, zoom);
    const fromMiddle = wrap(x - left * TILE - halfWidth, worldWidth(zoom));
    if (Math.abs(fromMiddle) > halfWidth) continue;

    towns.push({ name, population, at: tidy([halfWidth + fromMiddle, y - top * TILE]) });
    if (towns.length === most) break;
  }
  return towns;
}

export const mapSheet = (frame: SheetFrame): MapSheet => ({
  frame,
  water: waterIn(frame),
  towns: townsIn(frame),
});
