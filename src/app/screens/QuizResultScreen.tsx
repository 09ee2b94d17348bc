// A quiz's score, its missed words, and what to do about them.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TagAllButton } from '@/components/quiz/TagAllButton';
import { UnmarkOffer } from '@/components/quiz/UnmarkOffer';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { WordList } from '@/components/words/WordList';
import { useMenus } from '@/context/presentation-context';
import { percent } from '@/models/progress';
import { planToRepeatMissed } from '@/models/quiz';
import type { ScreenProps } from '@/navigation/routes';

export function QuizResultScreen({ route, navigation }: ScreenProps<'QuizResult'>): ReactElement {
  const { record, askedWordIds } = route.params;
  const { source, correct, total, missedWordIds } = record;
  const { result, quiz, done } = useMenus();
  const hasMisses = missedWordIds.length > 0;

  const header = (
    <View className="gap-2.5">
      <Columns>
        <StatTile figure={`${correct}/${total}`} caption={result.score} />
        <StatTile figure={`${percent(correct, total)}%`} caption={quiz.correct} tone="brand" />
      </Columns>
      {source === 'marked' ? <UnmarkOffer wordIds={askedWordIds} /> : null}
      {hasMisses ? (
        <Section caption={result.missed}>
          {source === 'marked' ? null : <TagAllButton tag="marked" wordIds={missedWordIds} />}
          <TagAllButton tag="favorite" wordIds={missedWordIds} />
        </Section>
      ) : (
        <EmptyState icon={{ name: 'tick', color: 'good' }} message={result.noneMissed} />
      )}
    </View>
  );

  return (
    <Screen title={result.title} leading={null}>
      <WordList showsLesson wordIds={missedWordIds} header={header} />
      <Footer>
        <Columns>
          <Button look={hasMisses ? 'outlined' : 'filled'} label={done} onPress={() => navigation.goBack()} />
          {hasMisses ? (
            <Button
              look="filled"
              label={result.repeatMissed}
              onPress={() => navigation.replace('Quiz', planToRepeatMissed(record))}
            />
          ) : null}
        </Columns>
      </Footer>
    </Screen>
  );
}
