// A word in a list, with its star, flag and speaker.

import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import { useLessonName } from '@/hooks/use-lesson-name';
import { useWordFact } from '@/hooks/use-records';
import { useSpeakerState } from '@/hooks/use-speaker';
import type { Word } from '@/models/content';

import { ArabicText } from '../ArabicText';
import { SpeakerButton } from './SpeakerButton';
import { TagToggle } from './TagToggle';
import { Transliteration } from './Transliteration';
import { WordMeaning } from './WordMeaning';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Tappable } from '../ui/Tappable';

export type WordRowProps = {
  word: Word;
  onPress: (wordId: string) => void;
  isConcealed?: boolean;
  showsLesson?: boolean;
  extraControl?: ReactNode;
};

export const WordRow = memo(function WordRow(props: WordRowProps): ReactElement {
  const { word, onPress, isConcealed, showsLesson, extraControl } = props;
  const menus = useMenus();
  const lessonName = useLessonName(word.lessonId);
  const isKnown = useWordFact(word.id, 'known');
  const isRecited = useSpeakerState((state) => state.recitedWordId === word.id);
  const status = [isKnown && menus.word.known, showsLesson && lessonName].filter(Boolean).join(' · ');

  return (
    <View
      testID="word-row"
      className={`rounded-card border bg-surface ${isRecited ? 'border-brand' : 'border-surface'}`}
    >
      <Tappable
        aria-current={isRecited || undefined}
        className="flex-row flex-wrap-reverse items-center gap-x-2 px-3.5 pt-1"
        onPress={() => onPress(word.id)}
      >
        <View className="shrink pt-1.5">
          {isConcealed ? (
            <Label size="title" tone="brand">
              {menus.list.tapToReveal}
            </Label>
          ) : (
            <WordMeaning word={word} size="title" className="font-bold" />
          )}
          <Transliteration>{word.transliteration}</Transliteration>
        </View>
        <ArabicText size="row" className="shrink grow">
          {word.arabic}
        </ArabicText>
      </Tappable>
      <View className="flex-row flex-wrap items-center justify-end pl-3.5 pr-1">
        {status ? (
          <View className="shrink grow flex-row items-center gap-1">
            {isKnown ? <Icon name="tick" color="good" size={16} /> : null}
            <Label size="caption" tone="soft" className="shrink">
              {status}
            </Label>
          </View>
        ) : null}
        <View className="flex-row">
          {extraControl}
          <TagToggle tag="favorite" wordId={word.id} subject={word.transliteration} />
          <TagToggle tag="marked" wordId={word.id} subject={word.transliteration} />
          <SpeakerButton audioFile={word.audioFile} subject={word.transliteration} />
        </View>
      </View>
    </View>
  );
});
