// One of a question's four choices, with its verdict once the question is answered.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import { useIsCramped } from '@/hooks/use-is-cramped';
import type { Word } from '@/models/content';
import type { Verdict } from '@/models/quiz-session';

import { ArabicText } from '../ArabicText';
import { Translated } from '../Translated';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Tappable } from '../ui/Tappable';

type ChoiceProps = { word: Word; isArabic: boolean; verdict: Verdict; onPress: () => void };

const BOXES: Record<Verdict, string> = {
  open: 'border-surface bg-surface',
  passedOver: 'border-surface bg-surface',
  right: 'border-good bg-goodwash',
  wrong: 'border-bad bg-badwash',
};

/** A wrong pick also teaches what it really is. */
function VerdictNote({
  word,
  isArabic,
  isRight,
}: {
  word: Word;
  isArabic: boolean;
  isRight: boolean;
}): ReactElement {
  const { quiz } = useMenus();
  const tone = isRight ? 'good' : 'bad';
  const truth = isArabic ? (
    <Label size="caption">
      <Translated texts={word.translations} />
    </Label>
  ) : (
    <ArabicText size="inline">{word.arabic}</ArabicText>
  );
  return (
    <>
      <View className={`flex-row items-center gap-1 ${isArabic ? '' : 'justify-end'}`}>
        <Icon name={isRight ? 'tick' : 'cross'} color={tone} size={18} />
        <Label size="caption" tone={tone} className="shrink font-semibold">
          {isRight ? quiz.correctAnswer : quiz.wrong}
        </Label>
      </View>
      {isRight ? null : truth}
    </>
  );
}

export function Choice({ word, isArabic, verdict, onPress }: ChoiceProps): ReactElement {
  const isCramped = useIsCramped();
  const tone = verdict === 'passedOver' ? 'soft' : 'ink';
  const row = isArabic ? 'flex-row-reverse items-center' : 'flex-row items-center';
  const fill = isCramped ? '' : 'flex-1';
  return (
    <Tappable
      testID="quiz-choice"
      disabled={verdict !== 'open'}
      onPress={onPress}
      className={`min-h-18 justify-center gap-x-2 rounded-card border px-3.5 py-1 ${isCramped ? '' : row} ${BOXES[verdict]}`}
    >
      {isArabic ? (
        <ArabicText size="row" tone={tone} className={fill}>
          {word.arabic}
        </ArabicText>
      ) : (
        <Label size="title" tone={tone} className={`font-medium ${fill}`}>
          <Translated texts={word.translations} />
        </Label>
      )}
      {verdict === 'right' || verdict === 'wrong' ? (
        <View className={isCramped ? '' : 'max-w-[45%]'}>
          <VerdictNote word={word} isArabic={isArabic} isRight={verdict === 'right'} />
        </View>
      ) : null}
    </Tappable>
  );
}
