// The pronoun that goes with each person of a verb.

import type { Person } from './content';

export const PRONOUNS: Record<Person, string> = {
  '3ms': 'هُوَ',
  '3md': 'هُمَا',
  '3mp': 'هُمْ',
  '3fs': 'هِيَ',
  '3fd': 'هُمَا',
  '3fp': 'هُنَّ',
  '2ms': 'أَنْتَ',
  '2md': 'أَنْتُمَا',
  '2mp': 'أَنْتُمْ',
  '2fs': 'أَنْتِ',
  '2fd': 'أَنْتُمَا',
  '2fp': 'أَنْتُنَّ',
  '1s': 'أَنَا',
  '1p': 'نَحْنُ',
};
