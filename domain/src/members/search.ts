import { maxBy } from 'es-toolkit';
import { foldText } from '../text';
import type { Member } from './model';

type Searchable = Pick<Member, 'displayName' | 'memberNo'>;

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
// Names in these scripts have no spaces, so any character may start a word.
const UNSPACED =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
const SPACE_BETWEEN_UNSPACED = new RegExp(`(?<=${UNSPACED.source}) (?=${UNSPACED.source})`, 'gu');
// As people copy it from a card: "No. 123456", "#123456", "123 456".
const MEMBER_NUMBER = /^(?:no\.?|#)?[\s-]*\d[\d\s-]*$/;

const LONGEST_KEY = { spaced: 12, unspaced: 4 };

const partsOf = (text: string): string[] => text.match(WORD) ?? [];

/** The word, and its remainder from each place where an unmarked word could start. */
const tailsOf = (word: string) =>
  [...word].flatMap((letter, index, letters) =>
    index === 0 || UNSPACED.test(letters[index - 1] + letter) ? letters.slice(index).join('') : [],
  );

/** "O'Brien" gives "o", "brien" and "obrien". */
const wordsOf = ({ displayName, memberNo }: Searchable) =>
  [...foldText(displayName).replace(SPACE_BETWEEN_UNSPACED, '').split(' '), memberNo]
    .map(partsOf)
    .flatMap((parts) => [...parts, parts.join('')])
    .flatMap(tailsOf);

function keysOf(word: string) {
  const letters = [...word];
  const longest = UNSPACED.test(letters[0] ?? '') ? LONGEST_KEY.unspaced : LONGEST_KEY.spaced;
  return letters.slice(0, longest).map((_, last) => letters.slice(0, last + 1).join(''));
}

/** What a member is indexed under: every start of their number and of each word of their name. */
export const searchKeysOf = (member: Searchable) => [...new Set(wordsOf(member).flatMap(keysOf))];

/** A search as the key to look up, which is null where nobody could match, and the full test. */
export function parseSearch(text: string) {
  const folded = foldText(text);
  const terms = MEMBER_NUMBER.test(folded) ? [folded.replace(/\D/g, '')] : partsOf(folded);
  const rarest = maxBy(terms, (term) => term.length) ?? '';

  return {
    key: keysOf(rarest).at(-1) ?? null,
    matches(member: Searchable) {
      const words = wordsOf(member);
      return terms.every((term) => words.some((word) => word.startsWith(term)));
    },
  };
}
