import { courseOf, faultsOf, LESSON, lessonTable } from './sample-course';

const plain = lessonTable(
  { arabic: 'سُكَّرٌ', en: 'sugar, sweet thing', de: 'Süßes' },
  { word_id: 'w0002', arabic: 'غُرْفَةُ النَّوْمِ', en: 'bedroom', id: '' },
).normalize('NFC');
const eachCell = (change) => plain.replace(/[^\t\n]+/g, change);
const [header, first, second] = plain.split('\n');

describe('a table saved another way gives the same course', () => {
  test.each([
    ['byte-order mark', `\uFEFF${plain}`],
    ['CRLF', plain.replaceAll('\n', '\r\n')],
    ['CR', plain.replaceAll('\n', '\r')],
    ['mixed line ends', plain.replace('\n', '\r\n')],
    ['no last line end', plain.slice(0, -1)],
    ['quoted cells after a byte-order mark', `\uFEFF${eachCell('"$&"')}`],
    ['blank rows', `\n${plain.replaceAll('\n', '\n\n\t\t\t\n \n')}`],
    ['an empty last column', plain.replaceAll('\n', '\t\n')],
    ['a column of notes', `${header}\tNotes\n${first}\t"- ask\nagain; page 12"\n${second}\t\n`],
    ['a first column of row numbers', `Nr.\t${header}\n1\t${first}\n2\t${second}\n`],
    [
      'a row with nothing but a note',
      `${header}\tnotes\n${first}\t\n${second}\t\n${header.replace(/\w/g, '')}\tdone\n`,
    ],
    ['a header in words', plain.replace('word_id', 'Word ID')],
    ['a header in capitals', plain.replace(header, header.toUpperCase())],
    ['columns in another order', plain.replace(/^(\w+)\t([^\t]+)/gm, '$2\t$1')],
    ['stray spaces', eachCell(' $&  ').replaceAll(' ', '  ')],
    ['no-break spaces', eachCell('$& ').replaceAll(' ', '\u00A0')],
    ['direction marks', eachCell('\u200F\u202B$&\u202C\u200E')],
    ['shadda before the vowel', plain.replaceAll('\u064E\u0651', '\u0651\u064E')],
    ['decomposed letters', plain.normalize('NFD')],
  ])('%s', (_, saved) => {
    expect(saved).not.toBe(plain);
    expect(courseOf({ [LESSON]: saved })).toEqual(courseOf({ [LESSON]: plain }));
  });

  test('an invisible joiner is dropped from a word, and kept in an emoji', () => {
    const [word] = courseOf({ [LESSON]: lessonTable({ en: 'tea\u200Dcher 👩\u200D🏫' }) }).words;
    expect(word.translations.en).toBe('teacher 👩\u200D🏫');
  });

  test('a French mark stays on the line of its word, whichever space was typed', () => {
    const [word] = courseOf({ [LESSON]: lessonTable({ fr: 'mot « quoi\u202F? » seul' }) }).words;
    expect(word.translations.fr).toBe('mot «\u00A0quoi\u00A0?\u00A0» seul');
  });

  test('quotation marks inside a cell are kept, whether escaped or typed', () => {
    for (const en of ['the word "house"', '"the word ""house"""']) {
      expect(courseOf({ [LESSON]: lessonTable({ en }) }).words[0].translations.en).toBe('the word "house"');
    }
  });
});

describe('a table that cannot be read is refused with its line and cause', () => {
  test.each([
    ['an empty file', '', /:1: .*header.*has nothing/],
    ['a wrong header', plain.replace('plural', 'plurals'), /:1: the header lacks plural;.*"plurals"/],
    ['a column that is there twice', `${header}\ten\n${first}\tsalt\n`, /:1: the header has en twice/],
    ['a title above the header', `Lesson 1\n${plain}`, /:1: the first row must be the header/],
    [
      'a note that swallows a row',
      `${header}\tnotes\n${first}\t"ask\n${second}\tlater"\n`,
      /:2: .*quotation mark/,
    ],
    ['a control character', plain.replace('sugar', '\u001Bsugar'), /:2: .*control character/],
    ['semicolons', plain.replaceAll('\t', ';'), /:1: .*separated by tabs/],
    ['a missing cell', plain.replace('\tnoun', ''), /:2: the row has 10 cells, but the header has 11/],
    ['an extra cell', `${header}\n${first}\n${second}\t\n`, /:3: the row has 12 cells/],
    ['an unnamed column', `${header}\t\n${first}\tcheck\n`, /:2: "check" stands in a column without a name/],
    ['Windows-1252', Buffer.from(lessonTable({ arabic: '', de: 'Tür' }), 'latin1'), /:2: .*not UTF-8/],
    ['UTF-16', Buffer.from(`\uFEFF${plain}`, 'utf16le'), /:1: .*not UTF-8/],
    ['an open quotation mark', plain.replace('sugar', '"sugar'), /:2: .*never closes/],
    [
      'quotation marks that swallow a row',
      plain.replace('sugar', '"sugar').replace('bedroom', 'bedroom"'),
      /:2: .*quotation mark/,
    ],
  ])('%s', (_, saved, message) => {
    expect(faultsOf({ [LESSON]: saved })).toEqual([expect.stringMatching(message)]);
  });

  test('a missing table is named once, not through everything that depends on it', () => {
    expect(faultsOf({ 'lessons.tsv': null })).toEqual(['lessons.tsv: the file is missing']);
  });

  test('lines count blank rows and line breaks in cells, as an editor does', () => {
    const rows = ['', header, '', first.replace('Süßes', '"a\r\nb"'), second.replace('noun', 'nuon')];
    expect(faultsOf({ [LESSON]: rows.join('\r\n') })).toEqual([
      expect.stringContaining(`${LESSON}:4: a cell holds a line break`),
      expect.stringContaining(`${LESSON}:6: pos "nuon"`),
    ]);
  });
});
