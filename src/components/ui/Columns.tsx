// Equal columns that stack when the text is too large for them.

import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { type ViewProps } from 'react-native';

import { useIsCramped } from '@/hooks/use-screen-room';

import { View } from './styled';

export function Columns({ children, ...view }: PropsWithChildren<ViewProps>): ReactElement {
  const isCramped = useIsCramped();
  return (
    <View className={isCramped ? 'gap-2' : 'flex-row gap-2'} {...view}>
      {Children.map(children, (child) =>
        child ? <View className={isCramped ? '' : 'flex-1'}>{child}</View> : null,
      )}
    </View>
  );
}
