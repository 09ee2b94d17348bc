// A big number with its caption.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Label, type Tone } from './Label';

export function StatTile({
  figure,
  caption,
  tone,
}: {
  figure: string;
  caption: string;
  tone?: Tone;
}): ReactElement {
  return (
    <View accessible testID="stat-tile" className="grow items-center rounded-card bg-surface p-3.5">
      <Label size="figure" tone={tone} className="font-bold">
        {figure}
      </Label>
      <Label size="caption" tone="soft">
        {caption}
      </Label>
    </View>
  );
}
