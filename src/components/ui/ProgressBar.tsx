// A bar that pictures a figure which stands beside it in words.

import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ProgressBar({ percent }: { percent: number }): ReactElement {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-card bg-line">
      <View className="h-full rounded-card bg-brand" style={{ width: `${percent}%` }} />
    </View>
  );
}
