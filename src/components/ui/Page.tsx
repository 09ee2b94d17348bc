// The scrolling body of a screen. A child with `grow` takes its spare height.

import type { ComponentPropsWithRef, ReactElement } from 'react';

import { PAGE_SPACING } from '@/styles/spacing';

import { ScrollView } from './styled';

const CONTENT = { ...PAGE_SPACING, flexGrow: 1 };

export function Page(scrollView: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return <ScrollView className="flex-1" contentContainerStyle={CONTENT} {...scrollView} />;
}
