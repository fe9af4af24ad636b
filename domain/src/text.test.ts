import { expect, it } from 'vitest';
import { foldText, tidyLine, tidyParagraphs } from './text';

it('tidies a pasted line', () => {
  expect(tidyLine('\uFEFF Cafe\u0301\u00A0\tRoma\u0000\r\n')).toBe('Café Roma');
});

it('keeps paragraphs and drops the space around them', () => {
  expect(tidyParagraphs('\nOne \r\nTwo\r\n \r\n\r\n Three\n')).toBe('One\nTwo\n\nThree');
});

it.each([
  ['São PAULO', 'sao paulo'],
  ['Łódź', 'lodz'],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['ＡＢＣ１２', 'abc12'],
  ['陳 김민수 がくと', '陳 김민수 がくと'],
])('searches %s as %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});
