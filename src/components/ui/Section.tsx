// A caption over a part of a screen.

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Label } from './Label';

export function Section({ caption, children }: PropsWithChildren<{ caption: string }>): ReactElement {
  return (
    <View className="gap-2.5 pt-1.5">
      <Label role="heading" size="caption" tone="soft" className="px-1 font-semibold">
        {caption}
      </Label>
      {children}
    </View>
  );
}
