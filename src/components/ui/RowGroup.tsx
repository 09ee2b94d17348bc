// Rows on one card, parted by lines.

import { Children, type ReactElement } from 'react';
import { type ViewProps } from 'react-native';

import { Card } from './Card';
import { View } from './styled';

export function RowGroup({ children, ...view }: ViewProps): ReactElement {
  return (
    <Card {...view}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index === 0 ? '' : 'border-t border-line'}>
          {row}
        </View>
      ))}
    </Card>
  );
}
