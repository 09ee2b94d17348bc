// All that differs between the three directions of a question.

export const DIRECTIONS = ['ar2tr', 'tr2ar', 'audio2tr'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export type DirectionRules = {
  /** What stands for the word until it is answered. */
  prompt: 'arabic' | 'meaning' | 'sound';
  choices: 'arabic' | 'meaning';
  /** How the word can be heard before it is answered. */
  sound: 'never' | 'onRequest' | 'byItself';
  /** Whether a known word may be asked by its plural or present. */
  asksForms: boolean;
  /** What can make two words seem to be one. */
  twinsBy: 'spelling' | 'sound';
};

export const DIRECTION_RULES: Record<Direction, DirectionRules> = {
  ar2tr: { prompt: 'arabic', choices: 'meaning', sound: 'onRequest', asksForms: true, twinsBy: 'spelling' },
  tr2ar: { prompt: 'meaning', choices: 'arabic', sound: 'never', asksForms: false, twinsBy: 'spelling' },
  audio2tr: { prompt: 'sound', choices: 'meaning', sound: 'byItself', asksForms: true, twinsBy: 'sound' },
};
