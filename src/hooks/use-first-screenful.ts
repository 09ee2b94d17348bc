// Lets a screen open on the first few of its rows. The others follow once it has been drawn.

import { useDeferredValue } from 'react';

export function useFirstScreenful<Row>(rows: readonly Row[], count: number): readonly Row[] {
  const isOpen = useDeferredValue(true, rows.length <= count);
  return isOpen ? rows : rows.slice(0, count);
}
