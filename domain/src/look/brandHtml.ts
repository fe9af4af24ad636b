import type { Brand } from '../channels/model';
import { html } from './html';
import { MARK_PATHS } from './mark';

/** Pipfold's mark in the current text colour, for pages and print. */
export const MARK = html`<svg
  class="mark"
  viewBox="0 0 64 64"
  fill="currentColor"
  aria-hidden="true"
>
  <path fill-rule="evenodd" d="${MARK_PATHS.card} ${MARK_PATHS.seed}" />
  <path opacity=".4" d="${MARK_PATHS.fold}" />
</svg>`;

/** A channel's logo, or its initial where it has none. */
export const logoHtml = ({ name: [initial], logoUrl }: Brand) =>
  logoUrl
    ? html`<img class="logo" src="${logoUrl}" alt="" />`
    : html`<span class="logo" aria-hidden="true">${initial?.toUpperCase()}</span>`;
