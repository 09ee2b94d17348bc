import { fitText } from './fit-text';

test.each([
  ['Haus', 'heading', 1, 'heading'],
  ['Haus', 'title', 1, 'title'],
  ['Meinungsverschiedenheit', 'heading', 1, 'title'],
  ['peace, mercy and blessings of Allah be upon you', 'title', 2, 'title'],
  ['bersungguh-sungguh', 'title', 2, 'title'],
  ['radio (broadcasting)', 'title', 2, 'body'],
])('on a small phone, "%s" as a %s at scale %d is set whole as %s', (text, largest, scale, size) => {
  expect(fitText(text, largest, 258, scale)).toEqual({ size, text });
});

test.each([
  ['eine Meinungsverschiedenheit', 'eine Mei|nungs|ver|schie|den|heit'],
  ['karşılaştırılabilir', 'kar|şı|laş|tı|rı|la|bi|lir'],
  ['mustashfayātunākum', 'mus|tash|fayā|tu|nā|kum'],
])('in "%s", only the word that fits at no size may break, with a hyphen', (text, breaks) => {
  expect(fitText(text, 'title', 258, 2)).toEqual({ size: 'caption', text: breaks.replaceAll('|', '\u00ad') });
});
