// Turns a plan into questions.

import findLast from 'lodash/findLast';
import once from 'lodash/once';
import sample from 'lodash/sample';
import shuffle from 'lodash/shuffle';

import { otherFormOf, type FormKind, type OtherForm, type Word } from './content';
import { DIRECTION_RULES } from './directions';
import { pickDistractors } from './distractors';
import { drawWords } from './draw';
import { fairPairing } from './fairness';
import { localize } from './language';
import type { Question, QuizPlan } from './quiz';
import type { Records } from './records';
import type { WordStates } from './word-state';

export type WordLookup = {
  words: readonly Word[];
  word: (wordId: string) => Word;
  wordsInBookOf: (word: Word) => readonly Word[];
};

/** Book 1, lesson 13 teaches plurals, and book 2, lesson 10 the present tense. */
const LESSON_THAT_TEACHES: Record<FormKind, number> = { plural: 113, present: 210 };

/** The sets whose meanings the learner has just seen side by side, the freshest first. */
function familiarSets({ source, occasion, wordIds, round }: QuizPlan): ReadonlySet<string>[] {
  const isSourceFamiliar = source !== 'lessons' || occasion === 'part' || round !== undefined;
  return [
    ...(round?.kind === 'repeat' ? [new Set(round.wordIds)] : []),
    ...(isSourceFamiliar ? [new Set(wordIds)] : []),
  ];
}

function formPicker(words: readonly Word[], states: WordStates): (word: Word) => OtherForm | undefined {
  const isKnown = (word: Word): boolean => states.get(word.id)?.known === true;
  const furthestLessonId = findLast(words, isKnown)?.lessonId ?? 0;
  return (word) => {
    const form = otherFormOf(word);
    const mayAsk = form && isKnown(word) && furthestLessonId >= LESSON_THAT_TEACHES[form.kind];
    return mayAsk ? sample([form, undefined]) : undefined;
  };
}

function inAnotherOrder(choices: Word[]): Word[] {
  const shuffled = shuffle(choices);
  return shuffled.every((choice, place) => choice === choices[place]) ? inAnotherOrder(choices) : shuffled;
}

export function composeQuiz(plan: QuizPlan, records: Records, lookup: WordLookup, today: number): Question[] {
  const rules = DIRECTION_RULES[plan.direction];
  const pickForm = rules.asksForms ? formPicker(lookup.words, records.wordStates) : undefined;
  const terms = {
    isFairPair: fairPairing(lookup.words, plan.direction),
    familiarSets: familiarSets(plan),
    textOf: (word: Word): string =>
      rules.choices === 'arabic' ? word.arabic : localize(word.translations, records.settings.lang).text,
  };
  return drawWords(plan, records, today).map((wordId) => {
    const word = lookup.word(wordId);
    // Picked when they are first read, so that a long quiz starts as fast as a short one.
    const choices = once(() => shuffle([word, ...pickDistractors(word, lookup.wordsInBookOf(word), terms)]));
    const retryChoices = once(() => inAnotherOrder(choices()));
    return {
      word,
      form: pickForm?.(word),
      get choices() {
        return choices();
      },
      get retryChoices() {
        return retryChoices();
      },
    };
  });
}
