// Turns tables that passed their checks into the records that the app bundles.

import sortBy from 'lodash/sortBy';

import {
  type Book,
  type ConjugationForm,
  type ConjugationVerb,
  type Lesson,
  type PartOfSpeech,
  type Person,
  PERSONS,
  type Spoken,
  type Tense,
  TENSES,
  type Word,
  type WordKind,
} from '@/models/content';
import { type Lang, LANGS, type Localized } from '@/models/language';

import { transliterate } from '../arabic/transliterate';
import { toMergedIds } from './retired-ids';
import { type CellsOf, formKey, lessonFile, type Tables } from './tables';

export type Course = {
  books: Book[];
  lessons: Lesson[];
  words: Word[];
  verbs: ConjugationVerb[];
  forms: ConjugationForm[];
  /** From each merged id to the id that now stands for it. */
  mergedIds: Record<string, string>;
};

function localized(textOf: (lang: Lang) => string): Localized {
  const texts = LANGS.filter(textOf).map((lang) => [lang, textOf(lang)]);
  return Object.fromEntries(texts) as Localized;
}

function spoken(arabic: string, clipName: string): Spoken {
  return { arabic, transliteration: transliterate(arabic), audioFile: `${clipName}.mp3` };
}

function toBook(cells: CellsOf<'books'>): Book {
  return { id: Number(cells.book), order: Number(cells.book), titles: localized((lang) => cells[lang]) };
}

function toWord(cells: CellsOf<'entries'>, lessonId: number, order: number): Word {
  const { word_id: id, plural, present, kind } = cells;
  return {
    id,
    lessonId,
    order,
    ...spoken(cells.arabic, id),
    pos: cells.pos as PartOfSpeech,
    ...(kind && { kind: kind as WordKind }),
    translations: localized((lang) => cells[lang]),
    ...(plural && { plural: spoken(plural, `${id}_pl`) }),
    ...(present && { present: spoken(present, `${id}_pr`) }),
  };
}

function toLesson(cells: CellsOf<'lessons'>, { dir, entries }: Tables): { lesson: Lesson; words: Word[] } {
  const bookId = Number(cells.book);
  const number = Number(cells.lesson);
  const id = bookId * 100 + number;
  const file = lessonFile(dir, cells);
  const words = entries
    .filter((table) => table.file === file)
    .flatMap((table) => table.rows)
    .map((row, index) => toWord(row.cells, id, index + 1));
  const titles = localized((lang) => cells[lang]);
  return { lesson: { id, bookId, number, titles, wordIds: words.map((word) => word.id) }, words };
}

function toVerb(cells: CellsOf<'verbs'>): ConjugationVerb {
  return {
    id: cells.verb_id,
    root: cells.root,
    meaning: localized((lang) => cells[lang]),
    patternNote: localized((lang) => cells[`note_${lang}`]),
    ...(cells.word_id && { wordId: cells.word_id }),
  };
}

function toForm(cells: CellsOf<'forms'>): ConjugationForm {
  return {
    verbId: cells.verb_id,
    tense: cells.tense as Tense,
    person: cells.person as Person,
    ...spoken(cells.arabic, formKey(cells)),
  };
}

export function toCourse(tables: Tables): Course {
  const books = tables.books.rows.map(({ cells }) => toBook(cells));
  const lessons = sortBy(
    tables.lessons.rows.map(({ cells }) => toLesson(cells, tables)),
    ({ lesson }) => lesson.id,
  );
  const verbs = tables.verbs.rows.map(({ cells }) => toVerb(cells));
  const forms = sortBy(
    tables.forms.rows.map(({ cells }) => toForm(cells)),
    ({ verbId }) => verbs.findIndex(({ id }) => id === verbId),
    ({ tense }) => TENSES.indexOf(tense),
    ({ person }) => PERSONS.indexOf(person),
  );
  return {
    books: sortBy(books, 'order'),
    lessons: lessons.map(({ lesson }) => lesson),
    words: lessons.flatMap(({ words }) => words),
    verbs,
    forms,
    mergedIds: toMergedIds(tables.retired.rows.map(({ cells }) => cells)),
  };
}

/** Everything that has a clip: each word, its plural or present, and each conjugated form. */
export function spokenOf({ words, forms }: Pick<Course, 'words' | 'forms'>): Spoken[] {
  return [...words.flatMap((word) => [word, word.plural ?? [], word.present ?? []].flat()), ...forms];
}
