import type { Point, Position } from './geo';

export const LONGEST_PLACE_QUERY = 200;

/** A town or neighbourhood, with the zone and currency that a shop there most likely uses. */
export interface Place extends Position {
  name: string;
  /** The name with its region and country. */
  label: string;
  timeZone: string;
  currency: string;
}

export interface FoundPlace extends Place {
  /** Part of the query, such as a street, was left out to find it. */
  approximate: boolean;
}

/** The data holds no more detail past the last zoom, so closer views enlarge that sheet. */
export const SHEET_LIMITS = { minZoom: 7, maxZoom: 12, tilesAcross: 20 } as const;

/** A block of tiles. It may run past the date line on either side. */
export interface SheetFrame {
  zoom: number;
  left: number;
  top: number;
  columns: number;
  rows: number;
}

export interface Town {
  name: string;
  at: Point;
  population: number;
}

/** What our own map draws, in pixels from the frame's top left corner. */
export interface MapSheet {
  frame: SheetFrame;
  /** Shores. Those of islands run the other way round, for the non-zero fill rule. */
  water: Point[][];
  /** Largest first. */
  towns: Town[];
}
