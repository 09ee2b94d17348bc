// A long lesson in parts, and the place at which study goes on.

import times from 'lodash/times';

import type { Lesson } from './content';
import type { WordStates } from './word-state';

const MOST_IN_WHOLE_LESSON = 20;
const MOST_IN_PART = 15;

/** A short lesson is one part. The sizes of a long one's differ by one word at most. */
export function partsOf(wordIds: readonly string[]): string[][] {
  const count = wordIds.length > MOST_IN_WHOLE_LESSON ? Math.ceil(wordIds.length / MOST_IN_PART) : 1;
  const startOf = (part: number): number => Math.ceil((part * wordIds.length) / count);
  return times(count, (part) => wordIds.slice(startOf(part), startOf(part + 1)));
}

/** A word that is not known yet, with its lesson and the index of its part. */
export type StudyPlace = { lessonId: number; part: number; wordId: string };

function startingAt<Item>(items: readonly Item[], index: number): Item[] {
  return [...items.slice(index), ...items.slice(0, index)];
}

/** Looks through the lesson from `after` round to it again, then through the course. Null if all is known. */
export function placeToStudy(
  lessons: readonly Lesson[],
  states: WordStates,
  from: { lessonId: number | null; after?: string },
): StudyPlace | null {
  const first = lessons.findIndex((lesson) => lesson.id === from.lessonId);
  for (const { id, wordIds } of startingAt(lessons, Math.max(first, 0))) {
    const inTurn = from.after ? startingAt(wordIds, wordIds.indexOf(from.after) + 1) : wordIds;
    const wordId = inTurn.find((each) => !states.get(each)?.known);
    if (wordId) {
      return { lessonId: id, part: partsOf(wordIds).findIndex((part) => part.includes(wordId)), wordId };
    }
  }
  return null;
}
