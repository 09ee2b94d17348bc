// The body of a screen that is a long list, of which only the rows in view are drawn.

import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useDeferredValue, type ReactElement, type RefObject } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

import { PAGE_SPACING } from '@/styles/spacing';

const FRAME = { flex: 1, minHeight: 0 };
// Otherwise a phone spends the first tap on closing the keyboard.
const TAPS_PAST_KEYBOARD = Platform.select({ native: { keyboardShouldPersistTaps: 'handled' as const } });

/** What lets something outside a list watch it and scroll it. */
export type ListWiring = { ref: RefObject<LegendListRef | null> } & Pick<
  LegendListProps<unknown>,
  'onMetricsChange' | 'onScrollBeginDrag' | 'onScrollEndDrag'
>;

type ListPageProps<Item> = LegendListProps<Item> &
  Partial<ListWiring> & { data: readonly Item[]; estimatedItemSize: number; firstInView: number };

export function ListPage<Item>({ firstInView, ...list }: ListPageProps<Item>): ReactElement {
  const screenful = Math.ceil(useWindowDimensions().height / list.estimatedItemSize);
  const opensAtTop = firstInView <= 0;
  // The list places every row before it draws any, so a phone's first frame is spared those out of view.
  const isWhole = useDeferredValue(true, !opensAtTop || list.data.length <= screenful);
  return (
    <LegendList
      style={FRAME}
      contentContainerStyle={PAGE_SPACING}
      {...TAPS_PAST_KEYBOARD}
      recycleItems
      initialScrollIndex={opensAtTop ? undefined : firstInView}
      {...list}
      data={isWhole ? list.data : list.data.slice(0, screenful)}
    />
  );
}
