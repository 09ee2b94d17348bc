// The controls of "Play all", under the word that is being said.

import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Recital } from '@/audio/recital';
import { useMenus } from '@/context/presentation-context';
import { useIsCramped } from '@/hooks/use-screen-room';

import { ArabicText } from '../ArabicText';
import { Translated } from '../Translated';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { View } from '../ui/styled';
import { TagToggle } from '../words/TagToggle';
import type { SelfTest } from '../words/use-self-test';

import { PlayerSwitches } from './PlayerSwitches';

/** A screen that times out sends the app to the background, which would end the sound. */
function KeepScreenAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function PlayerBar({
  recital,
  selfTest,
}: {
  recital: Recital;
  selfTest: SelfTest;
}): ReactElement | null {
  const { player, quiz, placeOf } = useMenus();
  const isCramped = useIsCramped();
  const place = useStore(recital.place);
  if (!place) {
    return null;
  }

  const { word, words, index, isPaused } = place;
  return (
    <View testID="player" className="border-t border-line px-2 pb-2">
      {isPaused ? null : <KeepScreenAwake />}
      <View className="flex-row items-end">
        <IconButton icon="close" color="soft" label={player.close} className="mb-1" onPress={recital.close} />
        <View className="flex-1 flex-row flex-wrap-reverse items-center gap-x-2">
          <View className="shrink grow basis-28">
            {isCramped || selfTest.isConcealed(word.id) ? null : (
              <Label numberOfLines={1} weight="bold">
                <Translated texts={word.translations} />
              </Label>
            )}
            <Label testID="player-place" size="caption" tone="soft">
              {placeOf(index + 1, words.length)}
            </Label>
          </View>
          <ArabicText size={isCramped ? 'inline' : 'line'} width="grow">
            {word.arabic}
          </ArabicText>
        </View>
        <View className="mb-1">
          <TagToggle tag="marked" wordId={word.id} subject={word.transliteration} />
        </View>
      </View>
      <View className="flex-row items-center">
        <PlayerSwitches />
        <IconButton
          testID="player-previous"
          icon="previous"
          label={player.previous}
          onPress={() => recital.skip(-1)}
        />
        <IconButton
          testID="player-pause"
          icon={isPaused ? 'play' : 'pause'}
          color="onfill"
          label={isPaused ? quiz.resume : quiz.pause}
          className="h-12 w-12 rounded-chip bg-fill"
          onPress={isPaused ? recital.resume : recital.pause}
        />
        <IconButton testID="player-next" icon="next" label={player.next} onPress={() => recital.skip(1)} />
      </View>
    </View>
  );
}
