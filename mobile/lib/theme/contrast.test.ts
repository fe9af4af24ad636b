import { cardThemes } from '@pipfold/domain/look/cardThemes';
import { describe, expect, it } from 'vitest';
import { chartColors, palettes, tierColors } from './tokens';

const TEXT = 4.5;
const GRAPHIC = 3;
const STATES = ['accent', 'success', 'warning', 'danger', 'info'];

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const expectContrast = (front, back, least) =>
  expect.soft(contrast(front, back), `${front} on ${back}`).toBeGreaterThanOrEqual(least);

it('measures black on white as 21 to 1', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it('keeps tier badges readable', () => {
  for (const { ink, fill } of Object.values(tierColors)) expectContrast(ink, fill, TEXT);
});

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const palette = palettes[scheme];

  it.each(['ink', 'muted', ...STATES])('keeps %s text readable on every ground', (tone) => {
    for (const ground of ['page', 'surface', 'sunken']) {
      expectContrast(palette[tone], palette[ground], TEXT);
    }
  });

  it.each(STATES)('keeps text readable on solid and tinted %s', (state) => {
    expectContrast(palette['on-accent'], palette[state], TEXT);
    for (const tone of [state, 'ink', 'muted']) {
      expectContrast(palette[tone], palette[`${state}-tint`], TEXT);
    }
  });

  it('keeps the edges of controls and chart series visible', () => {
    for (const color of [palette.outline, ...chartColors[scheme]]) {
      expectContrast(color, palette.surface, GRAPHIC);
    }
  });

  it.each(Object.entries(cardThemes[scheme]))('keeps the %s card readable', (_, card) => {
    expectContrast(card.ink, card.face, TEXT);
    expectContrast(card.ink, card.strip, TEXT);
    expectContrast(card.strip, card.earned, TEXT);
    expectContrast(card.empty, card.strip, GRAPHIC);
  });
});
