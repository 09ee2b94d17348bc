// Finds hamzat al-wasl and the article at the start of a word, also behind its one-letter prefixes.

import { type Letter, spellingError } from './letters';

export type WordStart = {
  /** The alif of wasl, and the second one in a word like al-ismu. */
  waslAlifs: Letter[];
  articleLam?: Letter;
  /** The letter that closes the article when spoken: its lam, or the sun letter that takes its place. */
  articleEnd?: Letter;
};

const SUN_LETTERS = 'تثدذرزسشصضطظلن';
const PREFIXES = /^(?:أَ)?(?:وَ|فَ)?(?:بِ|كَ|لِ|لَ)?$/u;
const PREFIXES_ENDING_IN_LAM = /^(?:أَ)?(?:وَ|فَ)?(?:لِ|لَ)$/u;
const CONJUNCTIONS = ['وَ', 'فَ'];

/** The letters that Form VIII doubles after its alif, as in ittaqā and iddaʿā. */
const FORM_VIII_DOUBLES = 'تثدذطظ';
/** What follows the lam in iltaqā, iltafata and iltiqāʾ, where it is a root letter and no article. */
const FORM_VIII_AFTER_LAM = /^(?:تَ.\u064e(?:.[\u064e\u0652]|ى)|تِ.\u064eا..$)/u;

const RELATIVES_WITH_ONE_LAM = ['لَّذِي', 'لَّتِي', 'لَّذِينَ'];
/** Words of which the article is a fixed part, from their doubled lam on. */
const FUSED_WITH_ARTICLE = [
  ...RELATIVES_WITH_ONE_LAM,
  ...['لَّذَانِ', 'لَّذَيْنِ', 'لَّتَانِ', 'لَّتَيْنِ', 'لَّاتِي', 'لَّائِي', 'لَّوَاتِي'],
  ...['لّٰهُ', 'لّٰهَ', 'لّٰهِ', 'لّٰهُمَّ'],
];

export function readWordStart(letters: Letter[], opensEntry: boolean): WordStart {
  const alif = letters.find((letter) => isWasl(letter, letters));
  const waslAlifs = alif ? [alif] : [];
  const articleLam = alif ? findLamAfter(alif, letters, opensEntry) : letters.find(isLamAfterLi(letters));
  if (alif?.index === 0) {
    checkOpeningAlif(alif, opensEntry, articleLam !== undefined);
  }
  if (!articleLam) {
    return { waslAlifs };
  }
  const next = letters[articleLam.index + 1];
  checkArticle(articleLam, next);
  const end = articleLam.bare && next ? next : articleLam;
  return {
    waslAlifs: next && articleLam.vowel === 'i' && next.char === 'ا' ? [...waslAlifs, next] : waslAlifs,
    articleLam,
    articleEnd: FUSED_WITH_ARTICLE.includes(end.text + end.after) ? undefined : end,
  };
}

function isWasl(letter: Letter, letters: Letter[]): boolean {
  const next = letters[letter.index + 1];
  if (letter.char !== 'ا' || !next) {
    return false;
  }
  if (letter.index === 0) {
    return next.sukun || next.shadda || couldBeArticle(next, letters);
  }
  const isOathByTa = letter.before === 'تَ' && letter.after.startsWith('للّٰه');
  if (!letter.bare || !(PREFIXES.test(letter.before) || isOathByTa)) {
    return false;
  }
  // Before any other doubled letter the alif is a long vowel, as in kāffatun and fārrun.
  if (next.shadda) {
    return (
      letters[letter.index - 1]?.vowel === 'i' ||
      RELATIVES_WITH_ONE_LAM.includes(letter.after) ||
      (CONJUNCTIONS.includes(letter.before) && FORM_VIII_DOUBLES.includes(next.char) && next.after !== '')
    );
  }
  return next.sukun || couldBeArticle(next, letters);
}

function couldBeArticle(lam: Letter, letters: Letter[]): boolean {
  const [next, third] = letters.slice(lam.index + 1);
  const beforeWasl = lam.vowel === 'i' && next?.text === 'ا' && Boolean(third?.sukun || third?.shadda);
  return lam.char === 'ل' && (lam.bare || lam.sukun || lam.shadda || beforeWasl);
}

function findLamAfter(alif: Letter, letters: Letter[], opensEntry: boolean): Letter | undefined {
  const lam = letters[alif.index + 1];
  if (!lam || !couldBeArticle(lam, letters)) {
    return undefined;
  }
  const mustShowVowel = opensEntry && alif.index === 0;
  const isRootLetter =
    lam.sukun && (mustShowVowel ? hasWaslVowel(alif) : FORM_VIII_AFTER_LAM.test(lam.after));
  if (isRootLetter) {
    return undefined;
  }
  if (lam.shadda && !RELATIVES_WITH_ONE_LAM.includes(alif.after)) {
    throw spellingError(lam, "has shadda, but the article's own lam is missing before it");
  }
  return lam;
}

/** After li- the article is written without its alif. */
function isLamAfterLi(letters: Letter[]): (letter: Letter) => boolean {
  return (letter) => PREFIXES_ENDING_IN_LAM.test(letter.before) && couldBeArticle(letter, letters);
}

function hasWaslVowel(alif: Letter): boolean {
  return alif.text === 'اِ' || alif.text === 'اُ';
}

function checkOpeningAlif(alif: Letter, opensEntry: boolean, isArticle: boolean): void {
  if (isArticle && !alif.bare) {
    throw spellingError(alif, "is the article's alif, which stays bare");
  }
  if (!opensEntry && !alif.bare) {
    throw spellingError(alif, 'is hamzat al-wasl inside a phrase, where it stays bare');
  }
  if (opensEntry && !isArticle && !hasWaslVowel(alif)) {
    throw spellingError(alif, 'opens the entry, so it needs the kasra or damma of wasl, or a hamza');
  }
}

function checkArticle(lam: Letter, next: Letter | undefined): void {
  const isSun = next !== undefined && SUN_LETTERS.includes(next.char);
  if (next && isSun && (lam.sukun || (lam.bare && !next.shadda))) {
    throw spellingError(next, "is a sun letter: give it shadda and leave the article's lam bare");
  }
  if (lam.bare && !isSun) {
    throw spellingError(lam, "is the article's lam, which needs sukun unless a sun letter follows");
  }
}
