// The scrolling body of a screen.

import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export const PAGE_CLASSES = 'gap-2.5 p-4';

export function Page(scrollView: ScrollViewProps): ReactElement {
  return <ScrollView className="flex-1" contentContainerClassName={PAGE_CLASSES} {...scrollView} />;
}
