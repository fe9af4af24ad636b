/** Pipfold's mark, a seed tucked in a folded card, as paths in a square of 64. */
export const MARK_PATHS = {
  card: 'M13 9h30v13a6 6 0 0 0 6 6h13v16a11 11 0 0 1-11 11H13A11 11 0 0 1 2 44V20A11 11 0 0 1 13 9Z',
  fold: 'M43 9l19 19H49a6 6 0 0 1-6-6Z',
  seed: 'M36 21c1 9-1 16-5.5 20.5-4 4-10 4.5-13.5 1.5L27 30 14.5 40c-3-3.5-2.5-9.5 1.5-13.5C20.5 22 27 20 36 21Z',
};
