// One question with its choices. Once it is answered, the right choice is brought into view.

import type { ReactElement } from 'react';

import type { Word } from '@/models/content';
import { percent } from '@/models/progress';
import type { Direction } from '@/models/quiz';
import { currentQuestion, placeInRound, verdictOn, type Session } from '@/models/quiz-session';

import { Choice } from './Choice';
import { Prompt } from './Prompt';
import { useScrollIntoView } from './use-scroll-into-view';
import { Page } from '../ui/Page';
import { ProgressBar } from '../ui/ProgressBar';

type QuestionPageProps = {
  session: Session;
  direction: Direction;
  isAnswered: boolean;
  onPick: (choice: Word) => void;
};

export function QuestionPage({ session, direction, isAnswered, onPick }: QuestionPageProps): ReactElement {
  const { word, choices } = currentQuestion(session);
  const { place, size } = placeInRound(session);
  const { pageProps, childRef } = useScrollIntoView(isAnswered);
  return (
    <Page {...pageProps}>
      <ProgressBar percent={percent(isAnswered ? place : place - 1, size)} />
      <Prompt word={word} direction={direction} isAnswered={isAnswered} />
      {choices.map((choice) => (
        <Choice
          key={choice.id}
          ref={choice.id === word.id ? childRef : undefined}
          word={choice}
          isArabic={direction === 'tr2ar'}
          verdict={verdictOn(choice, session)}
          onPress={() => onPick(choice)}
        />
      ))}
    </Page>
  );
}
