// Finds the stressed vowel of each word, as it is spoken with its ending.

import { type Sound, toSounds } from './sounds';
import { type Syllable, toSyllables } from './syllables';

/** Words so short that the rule would stress their prefix or article, which their sounds alone do not show. */
const UNSTRESSED_OPENINGS = [
  '(?:وَ|فَ)(?:إِذَا|إِذْ|إِنْ|أَنْ|لَوْ|لَا|لَمْ|لَنْ|مَا|مَنْ|مِنْ|فِي|قَدْ|هَلْ|هُوَ|هِيَ|هُمْ|أَنَا)',
  '(?:بِ|لِ)(?:أَلْ|أَنْ|مَنْ|كَمْ|كَيْ)',
  'لَ(?:قَدْ|ئِنْ)',
  '(?:وَ|فَ|بِ|كَ)?(?:الَّذِي|الَّتِي)',
].map((spelling) => new RegExp(`^${spelling}$`.normalize('NFC'), 'u'));

/** For each word that `toSounds` gives, the place of its stressed vowel. Undefined if it has no vowel. */
export function findStresses(arabic: string): (number | undefined)[] {
  const written = arabic.normalize('NFC').split(' ');
  return toSounds(arabic).map((word, index) => {
    const syllables = toSyllables(word);
    const articleEnd = word.findIndex(endsArticle);
    const hasHiddenPrefix = UNSTRESSED_OPENINGS.some((pattern) => pattern.test(written[index] ?? ''));
    const stem = syllables.slice(hasHiddenPrefix ? 1 : 0).filter(({ vowelIndex }) => vowelIndex > articleEnd);
    // The article is also an entry by itself.
    return chooseStressed(stem.length > 0 ? stem : syllables)?.vowelIndex;
  });
}

function endsArticle(sound: Sound): boolean {
  return sound.kind === 'consonant' && sound.endsArticle;
}

function chooseStressed(syllables: Syllable[]): Syllable | undefined {
  const [last, lastButOne, lastButTwo] = syllables.toReversed();
  if (!lastButOne || last?.weight === 'superheavy') {
    return last;
  }
  return lastButOne.weight === 'light' ? (lastButTwo ?? lastButOne) : lastButOne;
}
