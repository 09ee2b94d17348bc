// One of a question's four choices, with its verdict once the question is answered.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useIsShort } from '@/hooks/use-is-cramped';
import type { Word } from '@/models/content';
import type { Verdict } from '@/models/quiz-session';

import { ArabicText } from '../ArabicText';
import { TappableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { View } from '../ui/styled';
import type { TappableProps } from '../ui/Tappable';
import { WordMeaning } from '../words/WordMeaning';

type Face = { word: Word; isArabic: boolean };

/** A wrong pick also teaches what it really is. */
function VerdictNote({ word, isArabic, isRight }: Face & { isRight: boolean }): ReactElement {
  const { quiz } = useMenus();
  const tone = isRight ? 'good' : 'bad';
  const truth = isArabic ? (
    <WordMeaning word={word} size="caption" />
  ) : (
    <ArabicText size="inline" style={{ marginVertical: -6 }}>
      {word.arabic}
    </ArabicText>
  );
  return (
    <View className={isArabic ? 'shrink py-0.5' : 'shrink flex-row-reverse flex-wrap items-center gap-x-1'}>
      <View className="shrink flex-row items-center gap-1">
        <Icon name={isRight ? 'tick' : 'cross'} color={tone} size={18} />
        <Label size="caption" tone={tone} weight="semibold">
          {isRight ? quiz.correctAnswer : quiz.wrong}
        </Label>
      </View>
      {isRight ? null : truth}
    </View>
  );
}

export function Choice({
  word,
  isArabic,
  verdict,
  ...tappable
}: TappableProps & Face & { verdict: Verdict }): ReactElement {
  const isShort = useIsShort();
  const isJudged = verdict === 'right' || verdict === 'wrong';
  const row = isArabic ? 'flex-row-reverse' : 'flex-row';
  return (
    <TappableCard
      testID="quiz-choice"
      look={isJudged ? verdict : 'plain'}
      disabled={verdict !== 'open'}
      {...tappable}
      // The verdict goes under a choice that leaves it no room, so that it never squeezes a word.
      className={`${isShort ? 'min-h-12' : 'min-h-17'} flex-wrap content-center items-center justify-end gap-x-2 px-3.5 ${row}`}
    >
      {isArabic ? (
        <ArabicText size={isShort ? 'line' : 'choice'} width="grow">
          {word.arabic}
        </ArabicText>
      ) : (
        <WordMeaning
          word={word}
          size={isShort ? 'body' : 'title'}
          width="grow"
          style={{ paddingVertical: 4 }}
        />
      )}
      {isJudged ? <VerdictNote word={word} isArabic={isArabic} isRight={verdict === 'right'} /> : null}
    </TappableCard>
  );
}
