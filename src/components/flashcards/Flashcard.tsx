// One card: its front plays on a tap, and its back shows the translation.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useIsClipBroken } from '@/hooks/use-speaker';
import type { Word } from '@/models/content';

import { Icon } from '../ui/Icon';
import { Swipeable } from '../ui/Swipeable';
import { Tappable } from '../ui/Tappable';
import { TagToggle } from '../words/TagToggle';
import { Transliteration } from '../words/Transliteration';
import { WordHero } from '../words/WordHero';
import { WordMeaning } from '../words/WordMeaning';

type FlashcardProps = { word: Word; isFlipped: boolean; onSwipe: (knewIt: boolean) => void };

const CUES = {
  right: <Icon name="tick" color="good" size={48} />,
  left: <Icon name="again" color="bad" size={48} />,
};

export function Flashcard({ word, isFlipped, onSwipe }: FlashcardProps): ReactElement {
  const { speaker } = useServices();
  const { listen } = useMenus().word;
  const isBroken = useIsClipBroken(word.audioFile);
  return (
    <Swipeable cues={CUES} onSwipe={(side) => onSwipe(side === 'right')}>
      <View testID="flashcard" className="rounded-card bg-surface">
        <Tappable
          accessibilityHint={listen}
          disabled={isBroken}
          className="min-h-72 justify-center gap-2 p-3.5"
          onPress={() => speaker.say(word.audioFile)}
        >
          <WordHero arabic={word.arabic} />
          {/* As high on the front as on the back, so that the Arabic stays in place. */}
          <View className="min-h-20 gap-2">
            {isFlipped ? (
              <>
                <Transliteration isLarge>{word.transliteration}</Transliteration>
                <WordMeaning word={word} />
              </>
            ) : (
              <View className="items-center">
                <Icon
                  name={isBroken ? 'speakerOff' : 'speaker'}
                  color={isBroken ? 'soft' : 'brand'}
                  size={28}
                />
              </View>
            )}
          </View>
        </Tappable>
        <View className="flex-row justify-center pb-1">
          <TagToggle tag="favorite" wordId={word.id} />
          <TagToggle tag="marked" wordId={word.id} />
        </View>
      </View>
    </Swipeable>
  );
}
