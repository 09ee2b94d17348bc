// One of a question's four choices, with its verdict once the question is answered.

import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import type { Word } from '@/models/content';
import type { Verdict } from '@/models/quiz-session';

import { ArabicText } from '../ArabicText';
import { Translated } from '../Translated';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Tappable, type TappableProps } from '../ui/Tappable';
import { WordMeaning } from '../words/WordMeaning';

type ChoiceProps = TappableProps & { word: Word; isArabic: boolean; verdict: Verdict };

// A lower screen would hide the fourth choice if each kept a line free for its verdict.
const TALL_SCREEN_PX = 760;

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
    <ArabicText size="inline" className="-my-1.5 shrink">
      {word.arabic}
    </ArabicText>
  );
  return (
    <View className={isArabic ? 'shrink py-1' : 'shrink flex-row flex-wrap items-center justify-end gap-x-2'}>
      <View className="shrink flex-row items-center gap-1">
        <Icon name={isRight ? 'tick' : 'cross'} color={tone} size={18} />
        <Label size="caption" tone={tone} className="shrink font-semibold">
          {isRight ? quiz.correctAnswer : quiz.wrong}
        </Label>
      </View>
      {isRight ? null : truth}
    </View>
  );
}

export function Choice({ word, isArabic, verdict, ...tappable }: ChoiceProps): ReactElement {
  const height = useWindowDimensions().height < TALL_SCREEN_PX ? 'min-h-13' : 'min-h-18';
  const tone = verdict === 'passedOver' ? 'soft' : 'ink';
  const row = isArabic ? 'flex-row-reverse' : 'flex-row';
  return (
    <Tappable
      testID="quiz-choice"
      disabled={verdict !== 'open'}
      {...tappable}
      // The verdict goes under a choice that leaves it no room, so that it never squeezes a word.
      className={`${height} flex-wrap content-center items-center justify-end gap-x-2 rounded-card border px-3.5 py-0.5 ${row} ${BOXES[verdict]}`}
    >
      {isArabic ? (
        <ArabicText size="row" tone={tone} className="shrink grow">
          {word.arabic}
        </ArabicText>
      ) : (
        <WordMeaning word={word} size="title" tone={tone} className="shrink grow py-1.5 font-medium" />
      )}
      {verdict === 'right' || verdict === 'wrong' ? (
        <VerdictNote word={word} isArabic={isArabic} isRight={verdict === 'right'} />
      ) : null}
    </Tappable>
  );
}
