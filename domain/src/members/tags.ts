import { tidyLine } from '../text';

export const TAG_LIMITS = { length: 24, perMember: 20, perChannel: 100 } as const;

/** The one spelling in which a tag is stored, so that `VIP` and ` vip ` are the same tag. */
export const tagOf = (text: string) => tidyLine(text.normalize('NFKC').toLowerCase());

/** `tags` after a change, without repeats and in order. */
export const changeTags = (tags: string[], { add = [], remove = [] }: TagChange) =>
  [...new Set([...tags.filter((tag) => !remove.includes(tag)), ...add])].sort();

interface TagChange {
  add?: string[];
  remove?: string[];
}
