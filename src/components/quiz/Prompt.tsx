// A question's card. Until it is answered, it shows and says nothing that gives the answer away.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsClipBroken } from '@/hooks/use-speaker';
import type { Word } from '@/models/content';
import type { Direction } from '@/models/quiz';

import { Icon } from '../ui/Icon';
import { ListenButtons } from '../words/ListenButtons';
import { SpeakerButton } from '../words/SpeakerButton';
import { TagToggle } from '../words/TagToggle';
import { Transliteration } from '../words/Transliteration';
import { WordHero } from '../words/WordHero';
import { WordMeaning } from '../words/WordMeaning';

type PromptProps = { word: Word; direction: Direction; isAnswered: boolean };

function Cue({ word, direction, isAnswered }: PromptProps): ReactElement {
  const isClipBroken = useIsClipBroken(word.audioFile);
  if (direction === 'tr2ar') {
    return (
      <View className="py-3">
        <WordMeaning word={word} />
      </View>
    );
  }
  if (direction === 'audio2tr' && !isAnswered && !isClipBroken) {
    return (
      <View className="items-center">
        <Icon name="listening" color="brand" size={64} />
      </View>
    );
  }
  return <WordHero arabic={word.arabic} />;
}

export function Prompt(props: PromptProps): ReactElement {
  const { word, direction, isAnswered } = props;
  const hasSpeaker = direction === 'ar2tr' || (direction === 'tr2ar' && isAnswered);
  return (
    <View className="rounded-card bg-surface px-3.5">
      <View testID="quiz-prompt" className="min-h-30 justify-center">
        <Cue {...props} />
      </View>
      {/* A blank line and an empty slot hold the places, so that nothing moves with the answer. */}
      <Transliteration isLarge>{isAnswered ? word.transliteration : '\u00a0'}</Transliteration>
      {direction === 'audio2tr' ? (
        <View className="pt-2">
          <ListenButtons audioFile={word.audioFile} />
        </View>
      ) : null}
      <View className="flex-row justify-center">
        <TagToggle tag="favorite" wordId={word.id} />
        <TagToggle tag="marked" wordId={word.id} />
        {direction === 'audio2tr' ? null : (
          <View className="w-11">{hasSpeaker ? <SpeakerButton audioFile={word.audioFile} /> : null}</View>
        )}
      </View>
    </View>
  );
}
