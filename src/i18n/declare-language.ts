// Only a web page has a language and a title to declare.

import type { Lang } from '@/models/language';

export function declareLanguage(_lang: Lang): void {}
