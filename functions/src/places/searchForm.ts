import { foldText } from '@pipfold/domain/text';

const IN_FULL: Record<string, string> = { st: 'saint', ste: 'sainte', mt: 'mount', ft: 'fort' };

/** The form in which names are indexed and searched: "St. John's" is "saint johns". */
export const searchForm = (text: string) =>
  foldText(text)
    .replace(/['’‘ʻ`]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replace(/\b(st|ste|mt|ft)(?= )/g, (short) => IN_FULL[short] ?? short);
