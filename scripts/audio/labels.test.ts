import { toLabels, toLabelSyllables } from './labels';
import { toPhones } from './phones';

test.each([
  ['كَتَبَ', 'kat ab a'],
  ['دَفْتَرٌ', 'daf tar uan'],
  ['لَمْ', 'lam'],
  ['فِي الْبَيْتِ', 'lbay ti'],
])('a syllable keeps one consonant after its vowel: %s', (arabic, expected) => {
  const syllables = toLabelSyllables(toPhones(arabic).at(-1));
  expect(syllables.map((syllable) => syllable.map(({ name }) => name).join('')).join(' ')).toBe(expected);
});

describe('the labels of hal kataba lī', () => {
  const labels = toLabels(toPhones('هَلْ كَتَبَ لِي'));
  const fields = (label) => label.split(/\/[A-J]:/);

  test('are one for each phone, between two pauses', () => {
    expect(labels.map((label) => /-(.+?)\+/.exec(label)[1]).join(' ')).toBe('pau h a l k a t a b a l ii pau');
  });

  test('place a phone in its syllable, word and phrase', () => {
    expect(fields(labels[8])).toEqual([
      't^a-b+a=l@2_1',
      '0_0_3',
      '0-0-2@2-2&3-3#1-1$1-1!0-0;0-0|a',
      '0+0+1',
      'content_1',
      'content+3@2+2&1+1#1+1',
      'content_1',
      '0_0',
      '5=3@1=1|NONE',
      '0=0',
      '5+3-1',
    ]);
  });

  test('count words on either side, but only flag the nearest', () => {
    expect(labels[1]).toContain('/D:0_0/E:content+1@1+3&0+2#0+1/F:content_3/');
    expect(labels[11]).toContain('/D:content_3/E:content+1@3+1&2+0#1+0/F:0_0/');
  });

  test('let the first pause look ahead and the last look back', () => {
    expect(labels[0]).toMatch(
      /^x\^x-pau\+h=a@x_x\/A:0_0_0\/.*\/C:0\+0\+3\/.*\/F:content_1\/G:0_0\/.*\/I:5=3\//,
    );
    expect(labels[12]).toMatch(/^l\^ii-pau\+x=x@x_x\/A:0_0_2\/.*\/D:content_1\/.*\/G:5_3\/.*\/I:0=0\//);
  });
});

test.each([
  ['ā after ẓ is told that ṭ came before', 'ظَالَ', ['pau-Z+AA', 'T-AA+l', 'AA-l+a']],
  ['so is ā after gh', 'غَابَ', ['pau-g+AA', 'T-AA+b', 'AA-b+a']],
  ['but not ā after kh', 'خَافَ', ['pau-x+AA', 'x-AA+f', 'AA-f+a']],
  ['q before i is told that a follows', 'قِفْ', ['pau-q+A', 'q-ia+f', 'ia-f+pau']],
])('%s', (_rule, arabic, expected) => {
  const labels = toLabels(toPhones(arabic)).slice(1, 4);
  expect(labels.map((label) => /\^(.+?)=/.exec(label)[1])).toEqual(expected);
});
