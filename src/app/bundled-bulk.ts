// The words and their sounds, which the app imports only after its first screen is up.

export { bundledSounds } from '@/audio/bundled-sounds';
export { bundledLexicon } from '@/course/bundled-lexicon';
