// What a choice tells someone who knows no Arabic.

import type { Word, WordKind } from './content';

export type Look = WordKind | 'phrase' | 'word';

/** A verb with its preposition still looks like any other verb. */
export function lookOf({ kind, pos, arabic }: Word): Look {
  return kind ?? (pos === 'phrase' || (pos !== 'verb' && arabic.includes(' ')) ? 'phrase' : 'word');
}

const MOST_LENGTH_RATIO = 2;

const isCapitalized = (text: string): boolean => text[0] !== text[0]?.toLowerCase();

/** Whether two texts agree in brackets, in having several words, in a first capital and roughly in length. */
export function haveOneShape(one: string, other: string): boolean {
  return (
    Math.max(one.length / other.length, other.length / one.length) <= MOST_LENGTH_RATIO &&
    one.includes('(') === other.includes('(') &&
    one.includes(' ') === other.includes(' ') &&
    isCapitalized(one) === isCapitalized(other)
  );
}
