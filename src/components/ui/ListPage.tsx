// The body of a screen that is a long list, of which only the rows in view are drawn.

import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, RefObject } from 'react';
import { Platform } from 'react-native';

import { PAGE_SPACING } from '@/styles/spacing';

const FRAME = { flex: 1, minHeight: 0 };
// Otherwise a phone spends the first tap on closing the keyboard.
const TAPS_PAST_KEYBOARD = Platform.select({ native: { keyboardShouldPersistTaps: 'handled' as const } });

/** What lets something outside a list watch it and scroll it. */
export type ListWiring = { ref: RefObject<LegendListRef | null> } & Pick<
  LegendListProps<unknown>,
  'onMetricsChange' | 'onScrollBeginDrag' | 'onScrollEndDrag'
>;

export function ListPage<Item>(list: LegendListProps<Item> & Partial<ListWiring>): ReactElement {
  return (
    <LegendList
      style={FRAME}
      contentContainerStyle={PAGE_SPACING}
      {...TAPS_PAST_KEYBOARD}
      recycleItems
      {...list}
    />
  );
}
