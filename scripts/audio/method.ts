// The figures of the synthesis. They are part of each clip's fingerprint, so changing one makes every clip stale.

/** Fixed by the voice. */
export const SAMPLE_RATE = 48_000;
export const FRAME_MS = 5;

export const METHOD = {
  /** Raise it when a change to the code alters the sound without altering a label or a figure. */
  revision: 1,
  voiceSha256: 'b9fb096ffc939646ae8ac169be4bb14d6fca9b3894cf246818d6782b90c058cc',
  /** Spoken after the text and cut off again, because the voice swallows the end of a sentence. */
  carrier: 'تَمَامًا',
  /** Headroom for the engine's 16-bit output. */
  engineGainDb: -12,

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

  /** Kept on either side of the speech. The fades are twice as long. */
  marginMs: { before: 10, after: 25 },
  /** The MP3 codec adds 46 ms before, and up to a frame or two after. */
  silenceMs: { before: 65, after: 170 },
  peakDb: -3,
  /** At its default level, 5, LAME's noise shaping adds whistles near 7 kHz to this voice. */
  mp3: { sampleRate: 24_000, kbps: 40, compressionLevel: 7 },
};
