import { sum } from 'es-toolkit';

export const happens = (probability: number) => Math.random() < probability;

/** An index into `weights`, each as likely as its weight. */
export function weightedIndex(weights: number[]) {
  let left = Math.random() * sum(weights);
  return weights.findIndex((weight) => (left -= weight) < 0);
}
