// "Play all" and "Hide translations". They stay in view, as the list scrolls by itself while it plays.

import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useLexicon } from '@/hooks/use-lexicon';
import { useSpeakerState } from '@/hooks/use-speaker';

import type { SelfTest } from './use-self-test';
import { Button } from '../ui/Button';

export function StudyTools({
  wordIds,
  selfTest,
}: {
  wordIds: readonly string[];
  selfTest: SelfTest;
}): ReactElement {
  const { speaker } = useServices();
  const lexicon = useLexicon();
  const { list } = useMenus();
  const isPlaying = useSpeakerState((state) => state.recitedWordId !== null);

  // When the list changes, it would go on in the old order, or with a word that is gone.
  useEffect(() => speaker.stop, [speaker, wordIds]);

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-line px-4 py-1">
      <View className="max-w-full">
        <Button
          look="plain"
          icon={isPlaying ? 'stop' : 'play'}
          label={isPlaying ? list.stop : list.playAll}
          onPress={isPlaying ? speaker.stop : () => void speaker.recite(wordIds.map(lexicon.word))}
        />
      </View>
      <View className="max-w-full">
        <Button
          look="plain"
          icon={selfTest.isOn ? 'show' : 'hide'}
          label={selfTest.isOn ? list.showTranslations : list.hideTranslations}
          onPress={selfTest.toggle}
        />
      </View>
    </View>
  );
}
