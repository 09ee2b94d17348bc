// Rows on one card, parted by lines.

import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function RowGroup({ children, ...view }: ViewProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-card bg-surface" {...view}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index === 0 ? '' : 'border-t border-line'}>
          {row}
        </View>
      ))}
    </View>
  );
}
