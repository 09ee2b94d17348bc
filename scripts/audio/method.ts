// The figures of the synthesis. They are part of each clip's fingerprint, so changing one makes every clip stale.

/** Fixed by the voice. */
export const SAMPLE_RATE = 48_000;
export const FRAME_MS = 5;
export const MEL_CEPSTRUM = { size: 35, alpha: 0.55 };
export const LOW_PASS_TAPS = 31;

export const METHOD = {
  /** Raise it when a change to the code alters the sound without altering a label or a figure. */
  revision: 2,
  voiceSha256: 'b9fb096ffc939646ae8ac169be4bb14d6fca9b3894cf246818d6782b90c058cc',
  /**
   * Spoken after the text and cut off again, because the voice swallows the end of a sentence.
   * A soft ending would glide towards a t, and kataba be heard as katabat, so an h follows it.
   */
  carriers: { afterSoft: 'هٰكَذَا', afterOther: 'تَمَامًا' },
  /** A soft ending dies away by this much over its last stretch. */
  dieAway: { ms: 60, db: -20 },

  slowing: 1.15,
  phoneMs: {
    long: { min: 240, max: 240 },
    short: { min: 90, max: 110 },
    release: { min: 25, max: 25 },
    doubled: { min: 220, max: 300 },
    single: { min: 60, max: 135 },
  },
  lastPhoneMs: {
    long: { min: 280, max: 280 },
    short: { min: 130, max: 130 },
    single: { min: 130, max: 135 },
  },
  firstPauseMs: 80,
  carrierOnsetMs: 140,

  pitch: {
    startHz: 122,
    accentHz: { consonant: 126, peak: 156, vowelEnd: 150, nextVowel: 120 },
    /** Of an accent on the last vowel, which must also hold the fall. */
    lastAccentHz: { consonant: 125, peak: 150 },
    endHz: 102,
    /** The last of a text is too faint to carry a pitch, so the fall is over this long before. */
    endEarlyMs: 20,
    /** How far into the stressed vowel the peak lies. */
    peakAt: 0.4,
    /** The accents of a phrase sink evenly to this share of the first. */
    lastAccentScale: 0.9,
    smoothingFrames: 13,
  },

  /** Each knot moves one frequency to another, in Hz. The highest stays put, and so does all above it. */
  // prettier-ignore
  darkening: {
    i: { knots: [[330, 430], [2040, 1400], [2650, 2650]], lateStrength: 0.25 },
    u: { knots: [[360, 420], [1000, 760], [2500, 2500]], lateStrength: 0.25 },
    uAfterQ: { knots: [[360, 375], [1000, 940], [2500, 2500]], lateStrength: 0.25 },
    allah: { knots: [[700, 700], [1600, 1100], [2800, 2800]], lateStrength: 1 },
  },
  /** Counted from the phone's start, but for the fade after its end. */
  darkeningMs: { fadeIn: 40, fullUntil: 20, lateFrom: 120, fadeOut: 20 },
  noiseSeed: 1,

  /** Kept on either side of the speech. The fades are twice as long. */
  marginMs: { before: 10, after: 25 },
  /** The MP3 codec adds 46 ms before, and up to a frame or two after. */
  silenceMs: { before: 65, after: 170 },
  peakDb: -3,
  /** At quality level 5, LAME's noise shaping adds whistles near 7 kHz to this voice. */
  mp3: { sampleRate: 24_000, kbps: 40, quality: 7 },
} as const;
