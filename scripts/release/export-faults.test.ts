import { findExportFaults } from './export-faults';

function asset(file, changes = {}) {
  const [name, type] = file.split('.');
  return { folder: '/assets/audio', name, type, isExported: true, ...changes };
}

const CLIPS = ['w1.mp3', 'w1_pl.mp3'];
const font = asset('NotoNaskhArabic_500Medium.ttf');
const icons = asset('MaterialIcons.ttf');
const clips = CLIPS.map((clip) => asset(clip));

test('whole exports have no faults', () => {
  expect(findExportFaults('ios', [...clips, font], CLIPS)).toEqual([]);
  expect(findExportFaults('android', [...clips, font, icons], CLIPS)).toEqual([]);
});

test('names a clip that is not bundled, and one whose file was not written', () => {
  expect(findExportFaults('ios', [asset('w1.mp3', { isExported: false }), font], CLIPS)).toEqual([
    'ios: w1.mp3 is missing.',
    'ios: w1_pl.mp3 is missing.',
  ]);
});

test('names missing fonts', () => {
  expect(findExportFaults('android', clips, CLIPS)).toEqual([
    'android: NotoNaskhArabic_500Medium.ttf is missing.',
    'android: MaterialIcons.ttf is missing.',
  ]);
});

test.each(['MaterialIcons.ttf', 'NotoNaskhArabic_700Bold.ttf', 'Symbols.otf'])(
  'iOS has no use for %s',
  (file) => {
    expect(findExportFaults('ios', [font, asset(file)], [])).toEqual([
      `ios: ${file} is bundled but not used.`,
    ]);
  },
);

test.each([
  [asset('b1-l11.mp3'), asset('b1l-11.mp3')],
  [asset('Kitab.mp3'), asset('kitab.mp3')],
  [asset('w1.mp3'), asset('w1.wav')],
  [asset('b1_w1.mp3'), asset('w1.mp3', { folder: '/assets/audio/b1' })],
])('finds names that Android folds into one (%#)', (one, other) => {
  expect(findExportFaults('android', [font, icons, one, other], [])).toEqual([
    expect.stringMatching(`${one.name}.* and .*${other.name}.* get the same name on Android`),
  ]);
});
