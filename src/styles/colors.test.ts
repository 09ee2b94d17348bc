import { PALETTES } from './colors';

const TEXT_ON_GROUND = {
  page: ['ink', 'soft', 'brand', 'good', 'bad'],
  surface: ['ink', 'soft', 'brand', 'good', 'bad'],
  goodwash: ['ink', 'good'],
  badwash: ['ink', 'bad'],
  line: ['ink'],
  fill: ['onfill'],
  ink: ['page'],
};

/** As WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  test.each(Object.entries(TEXT_ON_GROUND))('keeps text on %s at 4.5:1', (ground, tones) => {
    expect(tones.filter((tone) => !(contrast(palette[tone], palette[ground]) >= 4.5))).toEqual([]);
  });

  test.each(['page', 'surface'])('keeps the star icon on %s at 3:1', (ground) => {
    expect(contrast(palette.star, palette[ground])).toBeGreaterThanOrEqual(3);
  });
});
