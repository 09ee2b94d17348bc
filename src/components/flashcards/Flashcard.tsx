// One card: its front plays on a tap, and its back shows the translation and the other form.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useIsShort } from '@/hooks/use-screen-room';
import { useClip } from '@/hooks/use-speaker';
import type { Word } from '@/models/content';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ScrollView, View } from '../ui/styled';
import { Swipeable } from '../ui/Swipeable';
import { Tappable } from '../ui/Tappable';
import { OtherFormChip } from '../words/FormChip';
import { TagToggle } from '../words/TagToggle';
import { Transliteration } from '../words/Transliteration';
import { WordHero } from '../words/WordHero';
import { WordMeaning } from '../words/WordMeaning';

type FlashcardProps = { word: Word; isFlipped: boolean; onSwipe: (knewIt: boolean) => void };

const CUES = {
  right: <Icon name="tick" color="good" size={48} />,
  left: <Icon name="again" color="bad" size={48} />,
};
const FILLING = { flexGrow: 1 };

/** Where the card may have to scroll, the translation comes first, as it is what the flip was for. */
function Back({ word }: { word: Word }): ReactElement {
  const isShort = useIsShort();
  return (
    <View className={isShort ? 'flex-col-reverse' : 'gap-5'}>
      <View>
        <WordHero arabic={word.arabic} isSmaller={isShort} />
        <Transliteration size="title" align="center">
          {word.transliteration}
        </Transliteration>
      </View>
      <WordMeaning word={word} align="center" />
    </View>
  );
}

export function Flashcard({ word, isFlipped, onSwipe }: FlashcardProps): ReactElement {
  const { listen } = useMenus().word;
  const { hasFailed, play } = useClip(word.audioFile);
  return (
    <Swipeable kind="card" cues={CUES} onSwipe={(side) => onSwipe(side === 'right')}>
      <Card testID="flashcard" className="flex-1">
        {/* Each side starts at its top. */}
        <ScrollView key={String(isFlipped)} contentContainerStyle={FILLING}>
          <Tappable
            accessibilityHint={listen}
            disabled={hasFailed}
            className="grow justify-center px-3.5 pt-2"
            onPress={play}
          >
            {isFlipped ? (
              <Back word={word} />
            ) : (
              <>
                <WordHero arabic={word.arabic} />
                <View className="items-center">
                  <Icon
                    name={hasFailed ? 'speakerOff' : 'speaker'}
                    color={hasFailed ? 'soft' : 'brand'}
                    size={28}
                  />
                </View>
              </>
            )}
          </Tappable>
          <View className="flex-row flex-wrap items-center justify-center px-3.5 pb-1">
            <TagToggle tag="favorite" wordId={word.id} />
            <TagToggle tag="marked" wordId={word.id} />
            {isFlipped ? <OtherFormChip word={word} /> : null}
          </View>
        </ScrollView>
      </Card>
    </Swipeable>
  );
}
