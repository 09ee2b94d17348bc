import { scriptRuns } from './mixed-script';

test('Arabic in brackets is isolated, and the brackets stay with the German line', () => {
  expect(scriptRuns('Haus (بَيْتٌ), das')).toEqual([
    { text: 'Haus (', isArabic: false },
    { text: '\u2067بَيْتٌ\u2069', isArabic: true },
    { text: '), das', isArabic: false },
  ]);
});

test('a phrase is one run, and the words of a list are one each', () => {
  const arabic = scriptRuns('هٰذَا بَيْتٌ, مَا or مَنْ').filter((run) => run.isArabic);
  expect(arabic.map((run) => run.text.slice(1, -1))).toEqual(['هٰذَا بَيْتٌ', 'مَا', 'مَنْ']);
});

test('a line without Arabic is left alone', () => {
  expect(scriptRuns('kapı (büyük)')).toEqual([{ text: 'kapı (büyük)', isArabic: false }]);
});
