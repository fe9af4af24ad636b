import type { CardTheme } from '@pipfold/domain/channels/model';
import { cardThemes } from '@pipfold/domain/look/cardThemes';
import { html } from '@pipfold/domain/look/html';
import { chartColors, palettes } from '@/lib/theme/tokens';

const colors = palettes.light;

const seriesColors = chartColors.light.map(
  (color, index) => `.series-${index} { color: ${color}; }`,
);

/** Paper is always the light theme. */
export const reportStyles = (theme: CardTheme) =>
  // prettier-ignore
  html`<style>
    @page { margin: 36pt; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { color: ${colors.ink}; font: 11px/1.4 'IBM Plex Sans', -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; overflow-wrap: anywhere; }
    p, small, thead th { color: ${colors.muted}; font-size: 10px; font-weight: 400; }
    h1 { font-size: 24px; line-height: 1.15; letter-spacing: -0.4px; }
    h2 { margin: 14px 0 6px; font-size: 14px; break-after: avoid; }
    h3 { font-size: 11.5px; }

    header { display: flex; align-items: center; gap: 14px; margin-bottom: 10px; padding: 18px 20px; border-radius: 16px; background: ${cardThemes.light[theme].face}; color: ${cardThemes.light[theme].ink}; }
    header div { flex: 1; }
    header p { color: inherit; font-size: 11.5px; }
    .logo { flex: none; width: 52px; height: 52px; border-radius: 15px; background: ${colors.surface}; color: ${colors.ink}; font-size: 24px; font-weight: 600; line-height: 52px; text-align: center; object-fit: cover; }
    footer { display: flex; align-items: center; gap: 6px; margin-top: 12px; break-before: avoid; }
    .mark { width: 18px; color: ${colors.accent}; }

    .tiles { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8px; break-inside: avoid; }
    .tiles > div, figure { padding: 10px 12px; border: 1px solid ${colors.line}; border-radius: 12px; }
    .tiles strong { display: block; font-size: 21px; letter-spacing: -0.3px; }
    .tiles small { letter-spacing: 0; }
    .up { color: ${colors.success}; }
    .insights { grid-template-columns: none; grid-auto-columns: 1fr; grid-auto-flow: column; }
    .insights > div { border: 0; background: ${colors['accent-tint']}; }
    .insights h3 { color: ${colors.accent}; }

    .row { display: flex; gap: 8px; margin-bottom: 8px; }
    .kept, tr { break-inside: avoid; }
    figure { flex: 1; min-width: 0; }

    ${seriesColors}
    .legend { margin: 6px 0 4px; }
    .legend span { margin-inline-end: 12px; }
    .legend i { display: inline-block; width: 7px; height: 7px; margin-inline-end: 4px; border-radius: 50%; background: currentColor; }
    .plot { display: block; width: 100%; fill: currentColor; }
    .plot text { fill: ${colors.muted}; }
    .plot line { stroke: ${colors.line}; }
    .plot polygon { opacity: 0.08; }
    .plot polyline { fill: none; stroke: currentColor; stroke-width: 1.6; stroke-linejoin: round; }

    table { width: 100%; margin-top: 4px; border-collapse: collapse; font-size: 10px; font-variant-numeric: tabular-nums; }
    th, td { padding: 3.5px 0; padding-inline-start: 10px; text-align: end; vertical-align: bottom; overflow-wrap: normal; }
    th:first-child { padding-inline-start: 0; font-weight: 400; text-align: start; overflow-wrap: anywhere; }
    tbody th, td { border-top: 1px solid ${colors.line}; vertical-align: middle; }
    tbody th { min-width: 90px; }
    td { white-space: nowrap; }
    body > table th, body > table td { padding-block: 1.5px; }
    .measured div { display: flex; align-items: center; gap: 4px; }
    .measured b { min-width: 22px; }
    .bars .measured, .donut .measured { width: 36%; }
    .funnels .measured { width: 13%; }
    .bar { flex: 1; height: 5px; overflow: hidden; border-radius: 3px; background: ${colors.sunken}; }
    .bar i { display: block; height: 100%; background: ${colors.accent}; }
    .heat table { table-layout: fixed; font-size: 8.5px; line-height: 1.2; }
    .heat th, .heat td { position: relative; min-width: 0; padding: 0.5px 0; border: 0; text-align: center; white-space: nowrap; }
    .heat td i { position: absolute; inset: 0.5px; z-index: -1; border-radius: 2px; background: ${colors.accent}; }
  </style>`;
