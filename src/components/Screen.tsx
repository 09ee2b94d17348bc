// The frame of every screen: safe areas, a title bar with Back, and a readable width.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMenus } from '@/context/presentation-context';
import { useStack } from '@/navigation/routes';
import { WIDEST_PAGE_PX } from '@/styles/spacing';

import { Header, type HeaderProps } from './ui/Header';
import { IconButton } from './ui/IconButton';
import { View } from './ui/styled';

function BackButton(): ReactElement {
  const stack = useStack();
  return <IconButton icon="back" label={useMenus().back} onPress={() => stack.goBack()} />;
}

export function Screen({ leading, children, ...header }: PropsWithChildren<HeaderProps>): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      className="flex-1 bg-page"
      // The tab bar keeps its own distance from the home bar.
      style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right }}
    >
      <Header leading={leading === undefined && !isTab ? <BackButton /> : leading} {...header} />
      <View className="w-full flex-1 self-center" style={{ maxWidth: WIDEST_PAGE_PX }}>
        {children}
      </View>
    </View>
  );
}
