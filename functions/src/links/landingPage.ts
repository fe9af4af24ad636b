import type { Channel } from '@pipfold/domain/channels/model';
import { logoHtml, MARK } from '@pipfold/domain/look/brandHtml';
import { html, Markup } from '@pipfold/domain/look/html';
import { excerptOf } from '@pipfold/domain/pips/model';
import { landingText, LANGUAGE, wayInText } from '../locales/en';
import type { Landing } from './landing';
import type { WayIn } from './waysIn';

interface Page extends Landing {
  url: string;
  ways: WayIn[];
  style: string;
}

/** What chat apps show in place of the bare link. */
function previewTags({ title, message, channel, imageUrl, url }: Page) {
  const image = imageUrl ?? channel?.logoUrl;
  return html`
    <meta property="og:type" content="website" />
    <meta
      property="og:site_name"
      content="${channel ? landingText.siteName(channel.name) : 'Pipfold'}"
    />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${excerptOf(message)}" />
    <meta property="og:url" content="${url}" />
    ${image && html`<meta property="og:image" content="${image}" />`}
    <meta name="twitter:card" content="${imageUrl ? 'summary_large_image' : 'summary'}" />
  `;
}

const STAMPS = html`<div class="stamps"><i>${MARK}</i><i></i><i></i><i></i><i></i></div>`;

const card = (channel: Channel, imageUrl?: string | null) => html`
  <div class="card">
    <div class="shop">
      ${logoHtml(channel)}
      <p>
        <strong dir="auto">${channel.name}</strong><small>${channel.address || channel.area}</small>
      </p>
    </div>
    ${imageUrl ? html`<img class="picture" src="${imageUrl}" alt="" />` : STAMPS}
  </div>
`;

export function landingPage(page: Page) {
  const { title, message, channel, imageUrl, ways, style } = page;
  const needsInstalling = channel && ways.some((way) => way.isStore);

  return html`<!doctype html>
    <html lang="${LANGUAGE}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Pipfold</title>
        ${previewTags(page)} ${new Markup(`<style>${style}</style>`)}
      </head>
      <body>
        <main>
          <p class="brand">${MARK} Pipfold</p>
          ${channel && card(channel, imageUrl)}
          <div>
            <h1 dir="auto">${title}</h1>
            <p class="message" dir="auto">${message}</p>
          </div>
          <nav aria-label="${wayInText.heading}">
            ${ways.map(({ label, href }) => html`<a href="${href}">${label}</a>`)}
            ${needsInstalling && html`<small>${wayInText.afterInstalling}</small>`}
          </nav>
        </main>
      </body>
    </html>`.text;
}
