import { courseOf, faultsOf, LESSON, lessonTable, tsv } from './sample-course';
import { COLUMNS } from './tables';

const faultsOfRows = (...rows) => faultsOf({ [LESSON]: lessonTable(...rows) });

test.each([
  [{ word_id: 'w12' }, 'word_id "w12" is not a w and four digits'],
  [{ pos: 'adverb' }, 'pos "adverb" is not one of noun, verb'],
  [{ kind: 'city' }, 'kind "city" is not one of place, grammar'],
  [{ arabic: '' }, 'arabic is empty'],
  [{ arabic: 'بيت' }, 'arabic: '],
  [{ plural: 'بيوت' }, 'plural: '],
  [{ pos: 'verb', present: 'يكتب' }, 'present: '],
  [{ pos: 'particle', plural: 'بُيُوتٌ' }, 'only a noun or an adjective has a plural'],
  [{ present: 'يَكْتُبُ' }, 'only a verb has a present'],
  [{ en: '' }, 'en is empty'],
  [{ tr: 'ev (بيت)' }, 'tr "ev (بيت)" has Arabic script'],
  [{ de: 'Haus (n.' }, 'de "Haus (n." has unbalanced'],
  [{ de: 'Haus )n.(' }, 'de "Haus )n.(" has unbalanced'],
  [{ en: 'house, home, room, tent' }, 'en "house, home, room, tent" has 4 senses'],
  [{ en: 'house; home' }, 'en "house; home" has ";" outside brackets; put a comma'],
  [{ en: 'house/home' }, 'en "house/home" has "/" outside brackets; put a comma'],
  [{ en: 'house، home' }, 'en "house، home" has "،" outside brackets; put a comma'],
  [{ fr: '(maison)' }, 'fr "(maison)" has a sense with nothing outside brackets'],
  [{ id: 'rumah,' }, 'id "rumah," has a sense with nothing outside brackets'],
])('refuses %j', (cells, cause) => {
  expect(faultsOfRows(cells)).toEqual([expect.stringContaining(`${LESSON}:2: ${cause}`)]);
});

test.each([
  [{ de: '', tr: '', fr: '', id: '' }],
  [{ en: 'house (of stone), home, room (old use)' }],
  [{ arabic: 'كَبِيرٌ', pos: 'adjective', plural: 'كِبَارٌ' }],
  [{ en: 'you (m./f.; dual)' }],
  [{ arabic: 'لَيْسَ', pos: 'verb' }],
])('accepts %j', (cells) => {
  expect(faultsOfRows(cells)).toEqual([]);
});

test('capitals in an id or a fixed choice change nothing', () => {
  const { words } = courseOf({ [LESSON]: lessonTable({ word_id: 'W0001', pos: 'Noun', kind: 'PLACE' }) });
  expect(words).toMatchObject([{ id: 'w0001', audioFile: 'w0001.mp3', pos: 'noun', kind: 'place' }]);
});

test('lists every fault of every row', () => {
  expect(faultsOfRows({ pos: 'nuon', en: '' }, { word_id: 'x', arabic: 'بيت' })).toHaveLength(4);
});

test('a repeated id names the row that has it', () => {
  expect(faultsOfRows({}, { en: 'verse' })).toEqual([`${LESSON}:3: word_id w0001 is already at ${LESSON}:2`]);
});

test('the same Arabic may come again with another English, but not with the same', () => {
  const withSecondLesson = (en) =>
    faultsOf({
      'lessons.tsv': tsv(COLUMNS.lessons, ['1', '1', 'A', '', '', '', ''], ['1', '2', 'B', '', '', '', '']),
      'book-1/lesson-02.tsv': lessonTable({ word_id: 'w0002', en }),
    });
  expect(withSecondLesson('verse')).toEqual([]);
  expect(withSecondLesson('House')).toEqual([
    `book-1/lesson-02.tsv:2: بَيْتٌ with the English "House" is already at ${LESSON}:2`,
  ]);
});

describe('a row without an id', () => {
  const rows = lessonTable({ word_id: '' }, { word_id: 'w0041', en: 'verse' }, { word_id: '', en: 'tent' });

  test('is told its own free id, above those in the tables', () => {
    expect(faultsOf({ [LESSON]: rows })).toEqual([
      `${LESSON}:2: word_id is empty; the next free one is w0042`,
      `${LESSON}:4: word_id is empty; the next free one is w0043`,
    ]);
  });

  test('is not offered a released id', () => {
    const released = tsv(COLUMNS.released, ['w0099', 'بَابٌ', 'door']);
    expect(faultsOf({ [LESSON]: rows, 'released-ids.tsv': released })[0]).toContain('w0100');
  });

  test('is not offered the id of a row that could not be read', () => {
    expect(faultsOf({ [LESSON]: `${rows}w0042\tبَابٌ\n` })[0]).toContain('w0043');
  });
});
