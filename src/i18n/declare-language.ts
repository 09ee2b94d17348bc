// Tells screen readers which language a text is in. Only a web page has a language of its own to declare.

import type { Lang } from '@/models/language';

export function declareLanguage(_lang: Lang): void {}

export const IN_ARABIC = { accessibilityLanguage: 'ar' };
