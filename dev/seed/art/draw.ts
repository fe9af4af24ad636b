import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const MOTIFS = readFileSync(path.join(import.meta.dirname, 'motifs.svg'), 'utf8');
const PALE = '#FFFAF2';

/** The ids in motifs.svg. */
export type Motif =
  | 'cup'
  | 'icedDrink'
  | 'beans'
  | 'loaf'
  | 'pizza'
  | 'noodles'
  | 'cone'
  | 'scissors'
  | 'bottle'
  | 'kettlebell'
  | 'lotus'
  | 'books'
  | 'plant'
  | 'bicycle'
  | 'paw';

export type Palette = { wall: string; dark: string; main: string; pop: string };
export type Scene = [left: Motif, centre: Motif, right: Motif];

function render(width: number, height: number, palette: Palette, shapes: string) {
  const classes = Object.entries({ ...palette, pale: PALE }).map(
    ([name, colour]) => `.${name}{fill:${colour}}.line-${name}{fill:none;stroke:${colour}}`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      stroke-linecap="round" stroke-linejoin="round">
      <style>${classes.join('')}</style>${MOTIFS}
      <rect width="100%" height="100%" class="wall"/>${shapes}
    </svg>`;
  return sharp(Buffer.from(svg)).webp({ quality: 90, effort: 1 }).toBuffer();
}

const standing = (motif: Motif, x: number, floor: number, size: number) => `
  <ellipse cx="${x}" cy="${floor}" rx="${size * 0.42}" ry="${size * 0.035}" class="dark" opacity=".18"/>
  <use href="#${motif}" x="${x - size / 2}" y="${floor - size * 0.95}" width="${size}" height="${size}"/>`;

const sparkle = (x: number, y: number, scale: number) => `
  <path d="M0-10Q1-1 10 0 1 1 0 10-1 1-10 0-1-1 0-10z" class="pale"
    transform="translate(${x} ${y}) scale(${scale})"/>`;

const repeat = (count: number, shape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => shape(index)).join('');

const BACKDROPS = [
  repeat(
    3,
    (ring) => `<circle cx="560" cy="400" r="${250 + ring * 110}" class="main" opacity=".09"/>`,
  ),
  repeat(
    12,
    (ray) =>
      `<path d="m560 480-120-900h240z" transform="rotate(${ray * 30} 560 480)" class="main" opacity=".1"/>`,
  ),
  repeat(
    14,
    (stripe) =>
      `<path d="M${stripe * 80} 0h80v44a40 40 0 0 1-80 0z" class="${stripe % 2 ? 'pale' : 'main'}"/>`,
  ),
];

export const drawLogo = (palette: Palette, motif: Motif) =>
  render(256, 256, palette, `<use href="#${motif}" x="36" y="30" width="184" height="184"/>`);

/** A still life on a shop's counter. Any whole number as `variant` picks a backdrop. */
export const drawPicture = (palette: Palette, [left, centre, right]: Scene, variant: number) =>
  render(
    1120,
    630,
    palette,
    `
    ${BACKDROPS[variant % BACKDROPS.length]}
    ${sparkle(130, 180, 2.4)}${sparkle(320, 150, 1.3)}${sparkle(830, 170, 1.7)}${sparkle(1010, 220, 2.6)}
    <rect y="490" width="1120" height="140" class="wall"/>
    <rect y="490" width="1120" height="140" class="main" opacity=".35"/>
    ${standing(left, 215, 540, 250)}${standing(right, 905, 540, 250)}${standing(centre, 560, 565, 460)}`,
  );
