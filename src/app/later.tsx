// Lets the navigators name screens that are loaded, like the words, only after Home is up.

import type { ComponentProps, ComponentType, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/Screen';
import { deferred } from '@/context/deferred';
import { useMenus, usePalette } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';

import type * as screens from './later-screens';

type Screens = typeof screens;

export const laterScreens = deferred<Screens>('screens', () => import('./later-screens'));

function Waiting(): ReactElement {
  const { loading } = useMenus();
  return (
    <Screen title={loading}>
      <ActivityIndicator aria-label={loading} style={{ flex: 1 }} color={usePalette().brand} />
    </Screen>
  );
}

export function later<Name extends keyof Screens>(name: Name): Screens[Name] {
  return function LaterScreen(props: ComponentProps<Screens[Name]> & object): ReactElement {
    const loaded = useStore(laterScreens.observable);
    const areWordsLoading = useStore(useServices().lexicon.observable, (lexicon) => lexicon === null);
    if (loaded instanceof Error) {
      throw loaded;
    }
    if (!loaded || areWordsLoading) {
      return <Waiting />;
    }
    const Loaded = loaded[name] as ComponentType<object>;
    return <Loaded {...props} />;
  } as Screens[Name];
}
