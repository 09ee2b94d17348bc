// Holds a screen's main actions within thumb's reach.

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

export function Footer({ children }: PropsWithChildren): ReactElement {
  return <View className="gap-2 px-4 pb-4 pt-2">{children}</View>;
}
