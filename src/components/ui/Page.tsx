// The scrolling body of a screen.

import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';

// Not classes, as a virtualized list places its rows by these figures.
export const PAGE_SPACING = { gap: 10, padding: 16 };

export function Page(scrollView: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return <ScrollView className="flex-1" contentContainerStyle={PAGE_SPACING} {...scrollView} />;
}
