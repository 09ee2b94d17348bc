import { bundledLexicon } from '@/course/bundled-lexicon';

import { TENSES } from './content';
import { rootPieces, splitAtRoot } from './root-letters';

const JOINER = '\u200d';

/** Shows a joiner as a dash, so that the expected pieces can be read. */
function cut(arabic, tense) {
  return splitAtRoot(arabic, tense).map(({ text, rootPlace }) => [text.replaceAll(JOINER, '-'), rootPlace]);
}

test('يَكْتُبُونَ asks for the join on both sides of every cut', () => {
  expect(cut('يَكْتُبُونَ', 'present')).toEqual([
    ['يَ-', undefined],
    ['-كْ-', 0],
    ['-تُ-', 1],
    ['-بُ-', 2],
    ['-ونَ', undefined],
  ]);
});

test('only the first ت of كَتَبْتُ belongs to the root', () => {
  expect(cut('كَتَبْتُ', 'past')).toEqual([
    ['كَ-', 0],
    ['-تَ-', 1],
    ['-بْ-', 2],
    ['-تُ', undefined],
  ]);
});

test('no join is forced after alif or ذ', () => {
  expect(cut('أَذْهَبُ', 'present').map(([text]) => text)).toEqual(['أَ', 'ذْ', 'هَ-', '-بُ']);
});

test('lam stays with a following alif', () => {
  expect(cut('دَخَلَا', 'past').at(-1)).toEqual(['-لَا', 2]);
});

test('all 84 shipped forms keep their letters and marks, and colour exactly their root', () => {
  const forms = bundledLexicon.verbs.flatMap((verb) =>
    TENSES.flatMap((tense) => bundledLexicon.formsOf(verb.id, tense)),
  );
  expect(forms).toHaveLength(84);
  for (const { arabic, tense, verbId } of forms) {
    const pieces = splitAtRoot(arabic, tense);
    const texts = pieces.map(({ text }) => text.replaceAll(JOINER, ''));
    const coloured = texts.filter((_, index) => pieces[index].rootPlace !== undefined);
    expect(texts.join('')).toBe(arabic);
    expect(texts.filter((text) => /^\p{M}/u.test(text))).toEqual([]);
    expect(coloured.join(' ').replace(/\p{M}/gu, '')).toBe(bundledLexicon.verb(verbId).root);
  }
});

test('the root by itself is three unjoined letters in the same colours', () => {
  expect(rootPieces('ك ت ب')).toEqual([
    { text: 'ك ', rootPlace: 0 },
    { text: 'ت ', rootPlace: 1 },
    { text: 'ب ', rootPlace: 2 },
  ]);
});
