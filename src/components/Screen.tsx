// The frame of every screen: safe areas, a title bar with Back, and a readable width.

import { useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMenus } from '@/context/presentation-context';
import { useStack } from '@/hooks/routes';

import { Header, type HeaderProps } from './ui/Header';
import { IconButton } from './ui/IconButton';

const TAB_SCREENS = ['Home', 'Settings'];

function BackButton(): ReactElement {
  const stack = useStack();
  return <IconButton icon="back" label={useMenus().back} onPress={() => stack.goBack()} />;
}

export function Screen({ leading, children, ...header }: PropsWithChildren<HeaderProps>): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = TAB_SCREENS.includes(useRoute().name);
  return (
    <View
      className="flex-1 bg-page"
      // The tab bar keeps its own distance from the home bar.
      style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right }}
    >
      <Header leading={leading === undefined && !isTab ? <BackButton /> : leading} {...header} />
      <View className="w-full max-w-page flex-1 self-center">{children}</View>
    </View>
  );
}
