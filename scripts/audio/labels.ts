// Describes each phone of an utterance in its context, in the HTS label format that the voice was trained on.

import { isVowel, type Phone } from './phones';

type Syllable = Phone[];
type Word = Syllable[];

const PAUSE = 'pau';

/** As in the voice's training data: a syllable keeps one consonant after its vowel, and the last keeps all. */
export function toLabelSyllables(word: Phone[]): Syllable[] {
  const vowelPlaces = word.flatMap((phone, index) => (isVowel(phone) ? [index] : []));
  const starts = [0, ...vowelPlaces.slice(0, -1).map((place) => place + 2)];
  return starts.map((start, index) => word.slice(start, starts[index + 1]));
}

/** One label for each phone, with a pause before and after. */
export function toLabels(phones: Phone[][]): string[] {
  const words = phones.map(toLabelSyllables);
  const syllables = words.flat();
  const size = `${syllables.length}=${words.length}`;
  const contexts = [
    `${pauseContext(words, -1, -1)}/G:0_0/H:x=x@1=1|0/I:${size}`,
    ...phoneContexts(words).map((context) => `${context}/G:0_0/H:${size}@1=1|NONE/I:0=0`),
    `${pauseContext(words, syllables.length, words.length)}/G:${syllables.length}_${words.length}/H:x=x@1=1|0/I:0=0`,
  ];
  const spoken = phones.flat();
  const names = [PAUSE, ...spoken.map(({ name }) => name), PAUSE];
  return contexts.map((context, index) => {
    const at = (offset: number): string => names[index + offset] ?? 'x';
    const { asIfAfter: previous = at(-1), asIfBefore: next = at(1) } = spoken[index - 1] ?? {};
    return `${at(-2)}^${previous}-${at(0)}+${next}=${at(2)}${context}/J:${syllables.length}+${words.length}-1`;
  });
}

function phoneContexts(words: Word[]): string[] {
  const syllables = words.flat();
  return words.flatMap((word, wordIndex) => {
    const wordsAfter = words.length - 1 - wordIndex;
    const wordField =
      `content+${word.length}@${place(wordIndex, words, '+')}` +
      `&${wordIndex}+${wordsAfter}#${Math.min(wordIndex, 1)}+${Math.min(wordsAfter, 1)}`;
    return word.flatMap((syllable, indexInWord) => {
      const indexInPhrase = syllables.indexOf(syllable);
      const syllableField =
        `0-0-${syllable.length}@${place(indexInWord, word, '-')}&${place(indexInPhrase, syllables, '-')}` +
        `#1-1$1-1!0-0;0-0|${syllable.find(isVowel)?.name}`;
      const context =
        amongSyllables(syllableField, syllables, indexInPhrase) + amongWords(wordField, words, wordIndex);
      return syllable.map((_phone, index) => `@${place(index, syllable, '_')}${context}`);
    });
  });
}

function pauseContext(words: Word[], syllableIndex: number, wordIndex: number): string {
  return (
    '@x_x' +
    amongSyllables('x-x-x@x-x&x-x#x-x$x-x!x-x;x-x|x', words.flat(), syllableIndex) +
    amongWords('x+x@x+x&x+x#x+x', words, wordIndex)
  );
}

function amongSyllables(field: string, syllables: Syllable[], index: number): string {
  return `/A:0_0_${syllables[index - 1]?.length ?? 0}/B:${field}/C:0+0+${syllables[index + 1]?.length ?? 0}`;
}

function amongWords(field: string, words: Word[], index: number): string {
  const describe = (word: Word | undefined): string => (word ? `content_${word.length}` : '0_0');
  return `/D:${describe(words[index - 1])}/E:${field}/F:${describe(words[index + 1])}`;
}

/** Counted from 1, forwards and then backwards. */
function place(index: number, among: unknown[], separator: string): string {
  return `${index + 1}${separator}${among.length - index}`;
}
