// Names the sounds of a phrase as the voice's phones, and marks those that are stressed or heavy.

import { type Consonant, type ConsonantSound, type Sound, toSounds, type VowelSound } from '../arabic/sounds';
import { findStresses } from '../arabic/stress';
import type { METHOD } from './method';

export type Phone = {
  name: string;
  kind: 'short' | 'long' | 'release' | 'single' | 'doubled';
  stressed?: boolean;
  /** Where no label makes the voice say it heavy, its spectrum is changed in this way. */
  darkening?: keyof typeof METHOD.darkening;
  /** The neighbours that its label names in place of the true ones. */
  asIfAfter?: string;
  asIfBefore?: string;
};

// prettier-ignore
const CONSONANT_PHONES: Record<Consonant, string> = {
  ʾ: 'ah', b: 'b', t: 't', th: '^', j: 'j', ḥ: 'H', kh: 'x', d: 'd', dh: 'th', r: 'r', z: 'z', s: 's',
  sh: 'ch', ṣ: 'S', ḍ: 'D', ṭ: 'T', ẓ: 'Z', ʿ: 'E', gh: 'g', f: 'f', q: 'q', k: 'k', l: 'l', m: 'm',
  n: 'n', h: 'h', w: 'w', y: 'y',
};
const EMPHATICS: Consonant[] = ['ṣ', 'ḍ', 'ṭ', 'ẓ', 'q'];
const HEAVY_BEFORE_A: Consonant[] = [...EMPHATICS, 'kh', 'gh', 'r'];
/** After these the voice starts even its heavy ā light, as it does in Allāh. After ṭ it does not. */
const LIGHT_START_AFTER: Consonant[] = ['ẓ', 'gh'];
const VOICED_STOPS = ['b', 'd', 'D'];

export function isVowel(phone: Phone): boolean {
  return phone.kind !== 'single' && phone.kind !== 'doubled';
}

export function isSyllabic({ kind }: Phone): boolean {
  return kind === 'short' || kind === 'long';
}

/** Whether the phone is one of these consonants, single or doubled. */
export function isPhoneOf(phone: Phone | undefined, consonants: Consonant[]): boolean {
  const doubled = phone?.kind === 'doubled';
  return consonants.some((consonant) => consonantPhone({ consonant, doubled }).name === phone?.name);
}

export function toPhones(arabic: string): Phone[][] {
  const words = toSounds(arabic);
  const stresses = findStresses(arabic);
  const heavyInAllah = findHeavyInAllah(words.flat());
  return words.map((word, wordIndex) =>
    word.map((sound, index): Phone => {
      const inAllah = heavyInAllah.includes(sound);
      if (sound.kind === 'consonant') {
        const asIfBefore = isQBeforeI(sound, word[index + 1]) ? 'A' : undefined;
        return { ...consonantPhone(sound), darkening: inAllah ? 'allah' : undefined, asIfBefore };
      }
      const phone = { ...vowelPhone(sound, word, index), stressed: index === stresses[wordIndex] };
      return inAllah ? besideHeavyLam(phone) : phone;
    }),
  );
}

/** In a vowel, a nasal or a glide. */
export function endsSoftly(words: Phone[][]): boolean {
  const last = words.flat().at(-1);
  return last !== undefined && (isSyllabic(last) || isPhoneOf(last, ['n', 'm', 'w', 'y']));
}

/** The voice never opens a final b, d or ḍ, so that qad comes out as qa. A trace of a vowel releases it. */
export function withRelease(words: Phone[][]): Phone[][] {
  const lastWord = words.at(-1) ?? [];
  if (!VOICED_STOPS.includes(lastWord.at(-1)?.name ?? '')) {
    return words;
  }
  return [...words.slice(0, -1), [...lastWord, { name: 'i', kind: 'release' }]];
}

/** Unless an i comes before it, the l of Allāh is heavy, with its ā and with an a before it. */
function findHeavyInAllah(sounds: Sound[]): Sound[] {
  return sounds.flatMap((sound, index) => {
    const beforeLam = sounds[index - 2];
    if (sound.kind !== 'vowel' || !sound.inAllah || beforeLam?.kind !== 'vowel' || beforeLam.vowel === 'i') {
      return [];
    }
    return sounds.slice(beforeLam.vowel === 'a' ? index - 2 : index - 1, index + 1);
  });
}

function consonantPhone({ consonant, doubled }: Pick<ConsonantSound, 'consonant' | 'doubled'>): Phone {
  const name = CONSONANT_PHONES[consonant];
  return doubled ? { name: name + name.slice(-1), kind: 'doubled' } : { name, kind: 'single' };
}

/** There the voice's q is easily misheard. The one that it says before a is clearer. */
function isQBeforeI({ consonant }: ConsonantSound, next: Sound | undefined): boolean {
  return consonant === 'q' && next?.kind === 'vowel' && next.vowel === 'i';
}

function besideHeavyLam(vowel: Phone): Phone {
  if (vowel.kind === 'long') {
    return { ...vowel, name: 'AA', asIfAfter: CONSONANT_PHONES.ṭ };
  }
  // After a heavy letter it is A, and dark enough already.
  return vowel.name === 'a' ? { ...vowel, darkening: 'allah' } : vowel;
}

function vowelPhone({ vowel, long }: VowelSound, word: Sound[], index: number): Phone {
  const [previous, next] = [word[index - 1], word[index + 1]];
  const kind = long ? 'long' : 'short';
  const name = long ? vowel + vowel : vowel;
  const darkening = chooseDarkening(vowel, previous);
  if (isAmong(next, EMPHATICS) || (vowel === 'a' && isAmong(previous, HEAVY_BEFORE_A))) {
    const asIfAfter = name === 'aa' && isAmong(previous, LIGHT_START_AFTER) ? CONSONANT_PHONES.ṭ : undefined;
    return { name: name.toUpperCase(), kind, darkening, asIfAfter };
  }
  const isLax = !long && vowel !== 'a' && index === word.length - 2;
  return { name: isLax ? `${name}a` : name, kind, darkening };
}

function chooseDarkening(vowel: VowelSound['vowel'], previous: Sound | undefined): Phone['darkening'] {
  if (vowel === 'a' || !isAmong(previous, EMPHATICS)) {
    return undefined;
  }
  return vowel === 'u' && isAmong(previous, ['q']) ? 'uAfterQ' : vowel;
}

function isAmong(sound: Sound | undefined, consonants: Consonant[]): boolean {
  return sound?.kind === 'consonant' && consonants.includes(sound.consonant);
}
