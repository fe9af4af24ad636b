/** The distances that a scale bar or a ring may stand for, in kilometres. */
export const ROUND_DISTANCES_KM = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50];
