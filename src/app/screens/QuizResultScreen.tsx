// A round's score, its missed words, what it gained, and what to do next.

import type { ReactElement } from 'react';

import { Gains } from '@/components/quiz/Gains';
import { NextSteps } from '@/components/quiz/NextSteps';
import { Standing } from '@/components/quiz/Standing';
import { TagAllButton } from '@/components/quiz/TagAllButton';
import { Screen } from '@/components/Screen';
import { Columns } from '@/components/ui/Columns';
import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { View } from '@/components/ui/styled';
import { UnmarkOffer } from '@/components/words/UnmarkOffer';
import { WordList } from '@/components/words/WordList';
import { useMenus } from '@/context/presentation-context';
import { useRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { percent } from '@/models/progress';
import { missedIn } from '@/models/quiz';
import { leftToLearn } from '@/models/rounds';
import type { ScreenProps } from '@/navigation/routes';

export function QuizResultScreen({ route }: ScreenProps<'QuizResult'>): ReactElement {
  const { plan, answers } = route.params;
  const { result, quiz } = useMenus();
  const missedIds = missedIn(answers);
  const end = { plan, missedIds };
  const leftIds = leftToLearn(
    end,
    useRecords((records) => records),
    useToday(),
  );
  const correct = answers.length - missedIds.length;
  const isMarkedQuiz = plan.source === 'marked';

  const header = (
    <View className="gap-2 pb-1">
      <Columns>
        <StatTile figure={`${correct}/${answers.length}`} caption={result.score} />
        <StatTile figure={`${percent(correct, answers.length)}%`} caption={quiz.correct} tone="brand" />
      </Columns>
      <Standing plan={plan} leftCount={leftIds.length} isPerfect={missedIds.length === 0} />
      {missedIds.length > 0 ? (
        <Section
          caption={result.missed}
          actions={
            <>
              {isMarkedQuiz ? null : <TagAllButton tag="marked" wordIds={missedIds} />}
              <TagAllButton tag="favorite" wordIds={missedIds} />
            </>
          }
        />
      ) : null}
    </View>
  );
  const footer = (
    <View className={missedIds.length > 0 ? 'pt-2' : ''}>
      {isMarkedQuiz ? <UnmarkOffer wordIds={plan.wordIds} /> : null}
      <Gains {...route.params} />
    </View>
  );

  return (
    <Screen title={result.title} leading={null}>
      <WordList showsLesson showsRun={isMarkedQuiz} wordIds={missedIds} header={header} footer={footer} />
      <NextSteps end={end} leftIds={leftIds} />
    </Screen>
  );
}
