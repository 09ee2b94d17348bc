// The icon of each of the learner's lists.

import type { ListKind } from '@/models/word-lists';

import type { IconProps } from './ui/icon-names';

export const LIST_ICONS: Record<ListKind, IconProps> = {
  marked: { name: 'flagOn', color: 'brand' },
  favorites: { name: 'starOn', color: 'star' },
  difficult: { name: 'again', color: 'bad' },
};
