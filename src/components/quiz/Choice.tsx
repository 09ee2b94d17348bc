// One of a question's four choices, with its verdict once the question is answered.

import type { ReactElement } from 'react';

import { useLang, useMenus } from '@/context/presentation-context';
import type { Word } from '@/models/content';
import { localize } from '@/models/language';
import type { Verdict } from '@/models/quiz-session';
import { arabicWidthPx, fitArabic, textWidthPx } from '@/styles/text-width';
import type { ArabicSize } from '@/styles/typography';

import { ArabicText } from '../ArabicText';
import { TappableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { View } from '../ui/styled';
import type { TappableProps } from '../ui/Tappable';
import { WordMeaning } from '../words/WordMeaning';

import { useQuestionRoom, type QuestionRoom } from './use-question-room';

type Face = { word: Word; isArabic: boolean };

const GAP_PX = 8;
const ICON_WITH_GAPS_PX = 26;

function sizesOf(word: Word, room: QuestionRoom): { arabic: ArabicSize; meaning: 'body' | 'title' } {
  return room.isShort
    ? { arabic: fitArabic(word.arabic, ['line', 'inline'], room), meaning: 'body' }
    : { arabic: fitArabic(word.arabic, ['choice', 'line'], room), meaning: 'title' };
}

/** Whether the verdict's words fit on the line of the choice, with a wrong pick's other side. */
function useFitsBeside({ word, isArabic }: Face, label: string, isRight: boolean): boolean {
  const room = useQuestionRoom();
  const sizes = sizesOf(word, room);
  const meaning = localize(word.translations, useLang()).text;
  const arabicPx = arabicWidthPx(word.arabic, isArabic ? sizes.arabic : 'inline', room.scale);
  const meaningPx = textWidthPx(meaning, isArabic ? 'caption' : sizes.meaning, room.scale);
  const labelPx = ICON_WITH_GAPS_PX + textWidthPx(label, 'caption', room.scale);
  const withTruthPx = isArabic ? Math.max(labelPx, meaningPx) : labelPx + arabicPx;
  return (isArabic ? arabicPx : meaningPx) + GAP_PX + (isRight ? labelPx : withTruthPx) <= room.linePx;
}

/** Where it has no room beside the choice it sits on the card's edge, so that the card keeps its height. */
function VerdictNote({ isRight, ...face }: Face & { isRight: boolean }): ReactElement {
  const { word, isArabic } = face;
  const { quiz } = useMenus();
  const { holdsAll } = useQuestionRoom();
  const label = isRight ? quiz.correctAnswer : quiz.wrong;
  const isOnEdge = !useFitsBeside(face, label, isRight) && holdsAll;
  const color = isRight ? 'good' : 'bad';
  const tone = isOnEdge ? 'page' : color;
  // On the left, clear of the Arabic's vowel marks.
  const onEdge = `absolute -top-3.5 left-3 rounded-chip pl-0.5 pr-2 ${isRight ? 'bg-good' : 'bg-bad'}`;

  const verdict = (
    <View className={`flex-row items-center gap-1 ${isOnEdge ? onEdge : 'shrink'}`}>
      <Icon name={isRight ? 'tick' : 'cross'} color={tone} size={18} />
      <Label size="caption" tone={tone} weight="semibold">
        {label}
      </Label>
    </View>
  );
  // A wrong pick also teaches what it really is.
  const truth = isArabic ? (
    <WordMeaning word={word} size="caption" />
  ) : (
    <ArabicText size="inline" style={{ marginVertical: -6 }}>
      {word.arabic}
    </ArabicText>
  );
  const note = (
    <>
      {verdict}
      {isRight ? null : truth}
    </>
  );
  if (isOnEdge) {
    return note;
  }
  return (
    <View className={isArabic ? 'shrink py-0.5' : 'shrink flex-row-reverse flex-wrap items-center gap-x-1'}>
      {note}
    </View>
  );
}

export function Choice({
  word,
  isArabic,
  verdict,
  ...tappable
}: TappableProps & Face & { verdict: Verdict }): ReactElement {
  const room = useQuestionRoom();
  const sizes = sizesOf(word, room);
  const isJudged = verdict === 'right' || verdict === 'wrong';
  const row = isArabic ? 'flex-row-reverse' : 'flex-row';
  return (
    <TappableCard
      testID="quiz-choice"
      look={isJudged ? verdict : 'plain'}
      disabled={verdict !== 'open'}
      {...tappable}
      // What finds no room beside a choice goes under it, so that it never squeezes a word.
      className={`${room.isShort ? 'min-h-12' : 'min-h-17'} flex-wrap content-center items-center justify-end gap-x-2 px-3.5 ${row}`}
    >
      {isArabic ? (
        <ArabicText size={sizes.arabic} width="grow" style={{ marginVertical: -4 }}>
          {word.arabic}
        </ArabicText>
      ) : (
        <WordMeaning word={word} size={sizes.meaning} width="grow" style={{ paddingVertical: 4 }} />
      )}
      {isJudged ? <VerdictNote word={word} isArabic={isArabic} isRight={verdict === 'right'} /> : null}
    </TappableCard>
  );
}
