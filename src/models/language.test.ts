import { langOfDevice, localize } from './language';

test.each([
  ['tr', 'tr'],
  ['id', 'id'],
  ['in', 'id'],
  ['ar', 'en'],
  [null, 'en'],
  [undefined, 'en'],
])('a device set to %s preselects %s', (code, lang) => {
  expect(langOfDevice(code)).toBe(lang);
});

test.each([
  ['de', 'Haus', false],
  ['en', 'house', false],
  ['fr', 'house', true],
  ['tr', 'house', true],
])('%s shows "%s", as a fallback: %s', (lang, text, isFallback) => {
  expect(localize({ en: 'house', de: 'Haus', tr: '' }, lang)).toEqual({ text, isFallback });
});
