import { foldText } from '../text';

const prefixes = (word: string) => [...word].map((_, end, all) => all.slice(0, end + 1).join(''));

/** Every start of every word of a member's name. */
export const searchKeysOf = (displayName: string) => [
  ...new Set(foldText(displayName).split(' ').flatMap(prefixes)),
];
