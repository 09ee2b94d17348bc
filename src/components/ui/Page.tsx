// The scrolling body of a screen.

import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// Not classes, as a virtualized list places its rows by these figures.
export const PAGE_SPACING = { gap: 10, padding: 16 };

export function Page(scrollView: ScrollViewProps): ReactElement {
  return <ScrollView className="flex-1" contentContainerStyle={PAGE_SPACING} {...scrollView} />;
}
