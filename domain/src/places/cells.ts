import { clamp } from 'es-toolkit';
import { BASE32, BITS_PER_CHAR, degreesToRadians, GEOHASH_PRECISION } from 'geofire-common';
import { distanceKm, wrap, type Position } from './geo';

type Span = [from: number, to: number];

/** A box of the globe. The geohashes in it are those that start with its bits. */
export interface Cell {
  bits: string;
  lat: Span;
  lng: Span;
}

export const GLOBE: Cell = { bits: '', lat: [-90, 90], lng: [-180, 180] };

const GEOHASH_BITS = GEOHASH_PRECISION * BITS_PER_CHAR;

function halves(cell: Cell): Cell[] {
  if (cell.bits.length === GEOHASH_BITS) return [cell];
  const axis = cell.bits.length % 2 === 0 ? 'lng' : 'lat';
  const [from, to] = cell[axis];
  const middle = (from + to) / 2;
  return [
    { ...cell, bits: `${cell.bits}0`, [axis]: [from, middle] },
    { ...cell, bits: `${cell.bits}1`, [axis]: [middle, to] },
  ];
}

/** The four parts of a cell. One as fine as a geohash has only itself. */
export const quarters = (cell: Cell) => halves(cell).flatMap(halves);

/** The first and the last geohash in a cell. */
export function geohashesOf({ bits }: Cell) {
  const filledWith = (bit: string) =>
    bits.padEnd(GEOHASH_BITS, bit).replace(/.{5}/g, (five) => BASE32.charAt(parseInt(five, 2)));
  return { first: filledWith('0'), last: filledWith('1') };
}

export const heightKmOf = ({ lat: [south, north] }: Cell) =>
  distanceKm({ lat: south, lng: 0 }, { lat: north, lng: 0 });

/** How far it is to the nearest point of a cell. */
export function kmToCell(from: Position, { lat: [south, north], lng: [west, east] }: Cell) {
  const middle = (west + east) / 2;
  const lng = clamp(middle + wrap(from.lng - middle, 360), west, east);
  // On a globe, the nearest point of another meridian lies a little towards the pole.
  const slope = Math.tan(degreesToRadians(from.lat));
  const lat = (Math.atan2(slope, Math.cos(degreesToRadians(lng - from.lng))) * 180) / Math.PI;
  return distanceKm(from, { lat: clamp(lat, south, north), lng });
}
