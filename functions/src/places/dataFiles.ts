import type { Point } from '@pipfold/domain/places/geo';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

export type PlaceRow = [
  name: string,
  lat: number,
  lng: number,
  population: number,
  /** An index into `regions`. */
  region: number,
];

export interface Region {
  /** Such as "Illinois, United States". */
  parts: string[];
  /** What people type for it, in search form: names, codes and initials. */
  words: string[];
  timeZone: string;
  currency: string;
}

/** Names in search form, sorted, and beside each the index of its place. */
export interface NameIndex {
  names: string[];
  places: number[];
}

export interface Gazetteer {
  /** Largest first. */
  places: PlaceRow[];
  regions: Region[];
  ownNames: NameIndex;
  aliases: NameIndex;
}

/** Water is filed by the tiles of one zoom, in whole pixels of a far closer one. */
export const WATER_ZOOM = { filed: 7, measured: 13 } as const;

/** The shores of each tile in a column of the world, measured from that tile's corner. */
export type WaterColumn = Record<number, Point[][]>;

export const GAZETTEER_FILE = 'gazetteer.json.gz';
export const waterFile = (column: number) => `water-${column}.json.gz`;

/** Written by build/places.ts: beside this file, and beside the bundle that it becomes part of. */
export const DATA_FOLDER = path.join(import.meta.dirname, 'placeData');

const read = (file: string): unknown =>
  JSON.parse(gunzipSync(readFileSync(path.join(DATA_FOLDER, file))).toString());

let loaded: Gazetteer | undefined;

/** Read on first use, so that only the function that searches places pays for it. */
export const gazetteer = () => (loaded ??= read(GAZETTEER_FILE) as Gazetteer);

export const readWaterColumn = (column: number) => read(waterFile(column)) as WaterColumn;
