import { range } from 'es-toolkit';
import { searchForm } from './searchForm';

const MOST_PARTS = 8;

/** One way to understand a query: "springfield il" as the name "springfield" within "il". */
export interface Reading {
  name: string;
  /** Each is a region, a country or a town nearby. */
  within: string[];
  /** The name is the last thing typed, so it may be unfinished. */
  open: boolean;
}

interface Attempt {
  readings: Reading[];
  approximate: boolean;
}

// A short number at the start is a house number. It stays, so that its street is not taken for a town.
const withoutPostcode = (part: string) =>
  part
    .split(' ')
    .filter((word, index) => !(index === 0 ? /\d{4}/ : /\d/).test(word))
    .join(' ');

function readingsOf([first = '', ...rest]: string[], open: boolean): Reading[] {
  const words = first.split(' ');
  return range(words.length, 0, -1).map((length) => {
    const within = [words.slice(length).join(' '), ...rest].filter(Boolean);
    return { name: words.slice(0, length).join(' '), within, open: open && within.length === 0 };
  });
}

/**
 * What to try, in order, until something is found: the whole query, then its tail, then each part
 * alone. Parts are dropped only at commas, or "10 Downing Street" would find the town of Street.
 */
export function attemptsAt(query: string): Attempt[] {
  const typed = query
    .split(/[,，、،]/)
    .map(searchForm)
    .filter(Boolean)
    .slice(-MOST_PARTS);
  const parts = typed.map(withoutPostcode).filter(Boolean);
  const partial = [
    ...parts.map((_, index) => readingsOf(parts.slice(index), true)),
    ...parts.map((part) => readingsOf([part], false)),
  ];
  return [
    { readings: readingsOf(typed, true), approximate: false },
    ...partial.map((readings) => ({ readings, approximate: true })),
  ];
}
