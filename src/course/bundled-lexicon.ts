// The words and verb tables of the shipped course.

import forms from '@/assets/content/conjugation-forms.json';
import verbs from '@/assets/content/conjugation-verbs.json';
import words from '@/assets/content/words.json';

import { bundledCatalog } from './bundled-catalog';
import { createLexicon, type LexiconData } from './lexicon';

// JSON widens `pos`, `tense` and `person` to string; `npm run content` has checked them.
export const bundledLexicon = createLexicon({ words, verbs, forms } as LexiconData, bundledCatalog);
