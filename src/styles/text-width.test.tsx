import { arabicWidthPx, fitArabic } from './text-width';

const SIZES = ['hero', 'phrase', 'line'] as const;

test('vowel marks take no width', () => {
  expect(arabicWidthPx('كِتَابٌ', 'row', 1)).toBe(arabicWidthPx('كتاب', 'row', 1));
});

test.each([
  ['كِتَابٌ', 1, 'hero'],
  ['السَّلَامُ عَلَيْكُمْ', 1, 'phrase'],
  ['السَّلَامُ عَلَيْكُمْ', 1.3, 'line'],
  ['السَّلَامُ عَلَيْكُمْ وَرَحْمَةُ اللّٰهِ وَبَرَكَاتُهُ', 1, 'line'],
])('%s at a text scale of %d is set at the size "%s"', (arabic, scale, size) => {
  expect(fitArabic(arabic, SIZES, { linePx: 300, scale })).toBe(size);
});
