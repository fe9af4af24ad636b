import type { Brand, CardTheme } from '@pipfold/domain/channels/model';
import { logoHtml, MARK } from '@pipfold/domain/look/brandHtml';
import { cardThemes } from '@pipfold/domain/look/cardThemes';
import { html, Markup } from '@pipfold/domain/look/html';
import { t } from 'i18next';
import { toString as drawQr } from 'qrcode';

const STEPS = ['scan', 'join', 'show'] as const;

// Sized to fit both A4 and US Letter inside their margins.
const styleOf = ({ face, ink, strip, earned }: (typeof cardThemes.light)[CardTheme]) => `<style>
@page { margin: 12mm }
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
html { background: #fff }
main {
  position: relative; display: flex; flex-direction: column; justify-content: space-between;
  width: 180mm; height: 250mm; margin: auto; padding: 13mm 13mm 9mm; border-radius: 10mm 0 10mm 10mm;
  clip-path: polygon(0 0, 154mm 0, 100% 26mm, 100% 100%, 0 100%); overflow-wrap: anywhere;
  background: ${face}; color: ${ink}; font: 15pt/1.3 'IBM Plex Sans', system-ui, sans-serif;
}
main::after {
  content: ''; position: absolute; top: 0; right: 0; width: 26mm; height: 26mm;
  border-bottom-left-radius: 7mm; background: #fff7;
}
header { display: flex; gap: 5mm; align-items: center; padding-right: 18mm; font-size: 22pt; font-weight: 600; line-height: 1.1 }
.logo { display: grid; flex: none; place-items: center; width: 20mm; height: 20mm; border-radius: 6mm; background: #fff; object-fit: cover; font-size: 28pt }
span.logo, li b { background: ${earned}; color: ${strip} }
hgroup { text-align: center }
h1 { margin-bottom: 2mm; font-size: 42pt; line-height: 1.1; letter-spacing: -0.03em }
figure { width: 100mm; height: 100mm; margin: 0 auto; border-radius: 8mm; overflow: hidden }
ol { display: flex; gap: 5mm; padding: 5mm; border-radius: 6mm; background: ${strip}; font-size: 12pt }
li { display: flex; flex: 1; gap: 3mm; align-items: center }
li b { display: grid; flex: none; place-items: center; width: 9mm; height: 9mm; border-radius: 50% }
footer { display: flex; gap: 1.5mm; align-items: center; justify-content: center; font-weight: 600 }
.mark { width: 7mm }
</style>`;

/** A page for the counter: the channel's card, blown up around the QR code of its invite link. */
export async function posterHtml(channel: Brand, url: string) {
  const qr = await drawQr(url, { type: 'svg', errorCorrectionLevel: 'Q' });

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${channel.name}</title>
        ${new Markup(styleOf(cardThemes.light[channel.theme]))}
      </head>
      <body>
        <main>
          <header>${logoHtml(channel)} ${channel.name}</header>
          <hgroup>
            <h1>${t('members.poster.headline')}</h1>
            <p>${t('members.poster.lead')}</p>
          </hgroup>
          <figure>${new Markup(qr)}</figure>
          <ol>
            ${STEPS.map((step, index) => html`<li><b>${index + 1}</b>${t(`members.poster.${step}`)}</li>`)}
          </ol>
          <footer>${MARK} ${t('common.appName')}</footer>
        </main>
      </body>
    </html>`.text;
}
