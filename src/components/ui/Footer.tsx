// Holds a screen's main actions within thumb's reach.

import type { PropsWithChildren, ReactElement } from 'react';

import { View } from './styled';

export function Footer({ children }: PropsWithChildren): ReactElement {
  return <View className="gap-2 border-t border-line px-4 py-2">{children}</View>;
}
