// One question with its choices. Where they do not all fit, an answer brings the right one into view.

import type { ReactElement } from 'react';

import type { Word } from '@/models/content';
import type { DirectionRules } from '@/models/directions';
import { currentQuestion, verdictOn, type Session } from '@/models/quiz-session';

import { Page } from '../ui/Page';

import { Choice } from './Choice';
import { Prompt } from './Prompt';
import { useScrollIntoView } from './use-scroll-into-view';

type QuestionPageProps = { session: Session; rules: DirectionRules; onPick: (choice: Word) => void };

export function QuestionPage({ session, rules, onPick }: QuestionPageProps): ReactElement {
  const question = currentQuestion(session);
  const isAnswered = session.reply !== null;
  const { pageProps, childRef } = useScrollIntoView(isAnswered);
  return (
    <Page {...pageProps}>
      <Prompt question={question} rules={rules} isAnswered={isAnswered} />
      {question.choices.map((choice) => (
        <Choice
          key={choice.id}
          ref={choice === question.word ? childRef : undefined}
          word={choice}
          isArabic={rules.choices === 'arabic'}
          verdict={verdictOn(choice, session)}
          onPress={() => onPick(choice)}
        />
      ))}
    </Page>
  );
}
