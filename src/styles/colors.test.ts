import Color from 'color';

import { PALETTES } from './colors';

const TEXT_ON_GROUND = {
  page: ['ink', 'soft', 'brand', 'good', 'bad'],
  surface: ['ink', 'soft', 'brand', 'good', 'bad'],
  brandwash: ['ink', 'soft', 'brand', 'good'],
  goodwash: ['ink', 'good'],
  badwash: ['ink', 'bad'],
  line: ['ink'],
  fill: ['onfill'],
  ink: ['page'],
};

const contrast = (color, ground) => Color(color).contrast(Color(ground));

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  test.each(Object.entries(TEXT_ON_GROUND))('keeps text on %s at 4.5:1', (ground, tones) => {
    expect(tones.filter((tone) => !(contrast(palette[tone], palette[ground]) >= 4.5))).toEqual([]);
  });

  test.each(['page', 'surface'])('keeps the star icon on %s at 3:1', (ground) => {
    expect(contrast(palette.star, palette[ground])).toBeGreaterThanOrEqual(3);
  });
});
