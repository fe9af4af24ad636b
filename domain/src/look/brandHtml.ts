import type { Brand } from '../channels/model';
import { html } from './html';

/** Pipfold's mark in the current text colour, for pages and print. */
export const MARK = html`<svg
  class="mark"
  viewBox="0 0 64 64"
  fill="currentColor"
  aria-hidden="true"
>
  <path
    fill-rule="evenodd"
    d="M13 9h30v13a6 6 0 0 0 6 6h13v16a11 11 0 0 1-11 11H13A11 11 0 0 1 2 44V20A11 11 0 0 1 13 9Z M36 21c1 9-1 16-5.5 20.5-4 4-10 4.5-13.5 1.5L27 30 14.5 40c-3-3.5-2.5-9.5 1.5-13.5C20.5 22 27 20 36 21Z"
  />
  <path opacity=".4" d="M43 9l19 19H49a6 6 0 0 1-6-6Z" />
</svg>`;

/** A channel's logo, or its initial where it has none. */
export const logoHtml = ({ name: [initial], logoUrl }: Brand) =>
  logoUrl
    ? html`<img class="logo" src="${logoUrl}" alt="" />`
    : html`<span class="logo" aria-hidden="true">${initial?.toUpperCase()}</span>`;
