// Names the sounds of a phrase as the voice's phones.

import type { Consonant, ConsonantSound, Sound, VowelSound } from '../arabic/sounds';

export type Phone = { name: string; kind: 'short' | 'long' | 'release' | 'single' | 'doubled' };

// prettier-ignore
const CONSONANT_PHONES: Record<Consonant, string> = {
  ʾ: 'ah', b: 'b', t: 't', th: '^', j: 'j', ḥ: 'H', kh: 'x', d: 'd', dh: 'th', r: 'r', z: 'z', s: 's',
  sh: 'ch', ṣ: 'S', ḍ: 'D', ṭ: 'T', ẓ: 'Z', ʿ: 'E', gh: 'g', f: 'f', q: 'q', k: 'k', l: 'l', m: 'm',
  n: 'n', h: 'h', w: 'w', y: 'y',
};
const EMPHATICS: Consonant[] = ['ṣ', 'ḍ', 'ṭ', 'ẓ', 'q'];
const VOICED_STOPS = ['b', 'd', 'D'];

export function isVowel(phone: Phone): boolean {
  return phone.kind !== 'single' && phone.kind !== 'doubled';
}

export function toPhones(words: Sound[][]): Phone[][] {
  return words.map((word, wordIndex) =>
    word.map((sound, index) =>
      sound.kind === 'consonant'
        ? consonantPhone(sound)
        : vowelPhone(sound, word, index, words[wordIndex - 1]),
    ),
  );
}

/** The voice never opens a final b, d or ḍ, so that qad comes out as qa. A trace of a vowel releases it. */
export function withRelease(words: Phone[][]): Phone[][] {
  const lastWord = words.at(-1) ?? [];
  if (!VOICED_STOPS.includes(lastWord.at(-1)?.name ?? '')) {
    return words;
  }
  return [...words.slice(0, -1), [...lastWord, { name: 'i', kind: 'release' }]];
}

function consonantPhone({ consonant, doubled }: ConsonantSound): Phone {
  const name = CONSONANT_PHONES[consonant];
  return doubled ? { name: name + name.slice(-1), kind: 'doubled' } : { name, kind: 'single' };
}

function vowelPhone(sound: VowelSound, word: Sound[], index: number, wordBefore: Sound[] = []): Phone {
  const { vowel, long, inAllah } = sound;
  const kind = long ? 'long' : 'short';
  const name = long ? vowel + vowel : vowel;
  // The ā of Allāh is dark unless an i comes before the doubled l.
  const beforeLam = word[index - 2] ?? wordBefore.at(-1);
  const isDarkAllah = inAllah && beforeLam?.kind === 'vowel' && beforeLam.vowel !== 'i';
  if (isDarkAllah || isEmphatic(word[index + 1]) || (vowel === 'a' && isEmphatic(word[index - 1]))) {
    return { name: name.toUpperCase(), kind };
  }
  const isLax = !long && vowel !== 'a' && index === word.length - 2;
  return { name: isLax ? `${name}a` : name, kind };
}

function isEmphatic(sound: Sound | undefined): boolean {
  return sound?.kind === 'consonant' && EMPHATICS.includes(sound.consonant);
}
