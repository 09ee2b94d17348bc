// The body of a lesson or a list: its tools, its words, and below them the player or the ways to practice.

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useMenus } from '@/context/presentation-context';
import { useIsCramped, useIsShort } from '@/hooks/use-screen-room';

import { PlayerBar } from '../player/PlayerBar';
import { RecitalPlaceContext } from '../player/recital-context';
import { useListPlayer } from '../player/use-list-player';
import { Chip } from '../ui/Chip';
import { View } from '../ui/styled';

import { useSelfTest } from './use-self-test';
import { WordList, type WordListProps } from './WordList';

type StudyListProps = WordListProps & {
  summary: ReactElement;
  practice: ReactElement;
  onPlayAll?: () => void;
};

export function StudyList({ summary, practice, onPlayAll, header, ...words }: StudyListProps): ReactElement {
  const { list } = useMenus();
  const isCramped = useIsCramped();
  const isShort = useIsShort();
  const selfTest = useSelfTest();
  const { recital, playFromView, wiring, touchProps } = useListPlayer(words.wordIds);
  const isPlayerOpen = useStore(recital.place, (place) => place !== null);

  function playAll(): void {
    playFromView();
    onPlayAll?.();
  }

  return (
    <RecitalPlaceContext value={recital.place}>
      {/* The tools stay in view, as "Play all" starts from wherever the list is. */}
      <View className="gap-1 px-4 pt-0.5">
        {isShort ? null : <View className="pt-1.5">{summary}</View>}
        <View className="flex-row flex-wrap gap-x-2">
          <Chip
            icon={isPlayerOpen ? 'stop' : 'play'}
            label={isPlayerOpen ? list.stop : list.playAll}
            hidesLabel={isCramped}
            onPress={isPlayerOpen ? recital.close : playAll}
          />
          <Chip
            icon={selfTest.isOn ? 'show' : 'hide'}
            label={selfTest.isOn ? list.showTranslations : list.hideTranslations}
            hidesLabel={isCramped}
            onPress={selfTest.toggle}
          />
        </View>
      </View>
      <View className="flex-1" {...touchProps}>
        <WordList
          {...words}
          wiring={wiring}
          selfTest={selfTest}
          header={
            <>
              {isShort ? <View className="pb-2">{summary}</View> : null}
              {header}
            </>
          }
        />
      </View>
      {isPlayerOpen ? <PlayerBar recital={recital} selfTest={selfTest} /> : practice}
    </RecitalPlaceContext>
  );
}
