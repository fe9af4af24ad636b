import type { CardTheme } from '@pipfold/domain/channels/model';
import { cardThemes } from '@pipfold/domain/look/cardThemes';
import { palettes } from '@pipfold/domain/look/palettes';

const variables = (scheme: 'light' | 'dark', theme: CardTheme) =>
  [
    ...Object.entries(palettes[scheme]).map(([name, color]) => `--${name}: ${color}`),
    ...Object.entries(cardThemes[scheme][theme]).map(([name, color]) => `--card-${name}: ${color}`),
  ].join('; ');

/** The landing page's style sheet, with the card in a channel's theme. */
export const landingStyle = (theme: CardTheme) => `
:root { color-scheme: light dark; ${variables('light', theme)} }
@media (prefers-color-scheme: dark) { :root { ${variables('dark', theme)} } }
* { box-sizing: border-box; margin: 0 }
body {
  display: grid; place-items: center; min-height: 100dvh; padding: 32px 20px;
  background: var(--page); color: var(--ink); overflow-wrap: anywhere;
  font: 1rem/1.5 'IBM Plex Sans', system-ui, sans-serif;
}
main { display: grid; gap: 24px; width: 100%; max-width: 400px }
h1 { font-size: 1.75rem; font-weight: 600; line-height: 1.2; letter-spacing: -0.02em }
.brand { display: flex; gap: 6px; align-items: center; font-size: 1.25rem; font-weight: 600 }
.mark { width: 28px; color: var(--accent) }
.card {
  position: relative; display: grid; gap: 16px; padding: 16px; border-radius: 20px 0 20px 20px;
  clip-path: polygon(0 0, calc(100% - 32px) 0, 100% 32px, 100% 100%, 0 100%);
  background: var(--card-face); color: var(--card-ink);
}
.card::after {
  content: ''; position: absolute; top: 0; right: 0; width: 32px; height: 32px;
  border-bottom-left-radius: 10px; background: #fff7; box-shadow: -2px 2px 2px #0002;
}
.shop { display: flex; gap: 12px; align-items: center; padding-right: 24px; line-height: 1.25 }
.shop strong { display: block; font-size: 1.25rem; font-weight: 600 }
.logo {
  display: grid; flex: none; place-items: center; width: 48px; height: 48px; border-radius: 14px;
  object-fit: cover; background: #fff; font-size: 22px; font-weight: 600;
}
span.logo { background: var(--card-earned); color: var(--card-strip) }
.picture { width: 100%; aspect-ratio: 16 / 9; border-radius: 12px; object-fit: cover }
.stamps { display: flex; gap: 4%; padding: 24px 16px; border-radius: 12px; background: var(--card-strip) }
.stamps i { flex: 1; aspect-ratio: 1; border: 2px dashed var(--card-empty); border-radius: 50% }
.stamps i:first-child { display: grid; place-items: center; border: 2px solid var(--card-earned); background: var(--card-earned) }
.stamps .mark { width: 56%; color: var(--card-strip) }
.message { margin-top: 8px; color: var(--muted); white-space: pre-line }
nav { display: grid; gap: 10px; text-align: center }
nav small { color: var(--muted) }
a {
  padding: 13px 16px; border: 1px solid var(--line); border-radius: 16px;
  background: var(--surface); color: inherit; font-weight: 500; text-decoration: none;
}
a:first-child { border-color: var(--accent); background: var(--accent); color: var(--on-accent) }
a:hover { opacity: 0.9 }
a:active { opacity: 0.7 }
`;
