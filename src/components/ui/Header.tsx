// A screen's title bar. Unlike the native one, it wraps large text and names its buttons in the chosen language.

import type { ReactElement, ReactNode } from 'react';

import { Label } from './Label';
import { View } from './styled';

export type HeaderProps = { title: ReactNode; leading?: ReactNode; trailing?: ReactNode };

export function Header({ title, leading, trailing }: HeaderProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center border-b border-line px-1.5 py-1">
      <View className="w-11">{leading}</View>
      <Label role="heading" size="bar" width="rest" align="center" weight="bold">
        {title}
      </Label>
      <View className="w-11">{trailing}</View>
    </View>
  );
}
