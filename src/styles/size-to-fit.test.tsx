import { sizeToFit } from './size-to-fit';

test.each([
  ['Haus', 'heading', 1, 'heading'],
  ['Haus', 'title', 1, 'title'],
  ['Meinungsverschiedenheit', 'heading', 1, 'title'],
  ['peace, mercy and blessings of Allah be upon you', 'title', 2, 'title'],
  ['bersungguh-sungguh', 'title', 2, 'title'],
  ['radio (broadcasting)', 'title', 2, 'body'],
  ['Meinungsverschiedenheit', 'heading', 2, 'caption'],
])('on a small phone, "%s" as a %s at scale %d is set as %s', (text, largest, scale, size) => {
  expect(sizeToFit(text, largest, 258, scale)).toBe(size);
});
