// Holds a screen back until the course's words are loaded.

import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/Screen';
import { useMenus, usePalette } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';

export function LexiconGate({ children }: PropsWithChildren): ReactNode {
  const isLoading = useStore(useServices().lexicon, (lexicon) => lexicon === null);
  const { loading } = useMenus();
  const { brand } = usePalette();
  if (!isLoading) {
    return children;
  }
  return (
    <Screen title={loading}>
      <ActivityIndicator aria-label={loading} className="flex-1" color={brand} />
    </Screen>
  );
}
