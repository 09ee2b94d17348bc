// Choosing a quiz's words, direction and length.

import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';

import { BookBranch } from '@/components/quiz/BookBranch';
import { CountPicker } from '@/components/quiz/CountPicker';
import { SourcePicker } from '@/components/quiz/SourcePicker';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Hint } from '@/components/ui/Hint';
import { Page } from '@/components/ui/Page';
import { Pills } from '@/components/ui/Pills';
import { Section } from '@/components/ui/Section';
import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useListSize, useSettings } from '@/hooks/use-records';
import { useStartQuiz } from '@/hooks/use-start-quiz';
import { canQuiz, DIRECTIONS, type QuizSource } from '@/models/quiz';
import { toggleGroup } from '@/models/selection';

export function QuizBuilderScreen(): ReactElement {
  const { catalog } = useServices();
  const { builder, directions, quiz } = useMenus();
  const startQuiz = useStartQuiz();
  const [{ quizDirection, quizCount }, changeSettings] = useSettings();
  const [source, setSource] = useState<QuizSource>('lessons');
  const [selected, setSelected] = useState<ReadonlySet<number>>(new Set());
  const lessonIds = sortBy([...selected]);
  const sizes = {
    lessons: catalog.wordIdsIn(lessonIds).length,
    marked: useListSize('marked'),
    favorites: useListSize('favorites'),
    difficult: useListSize('difficult'),
  };
  const canStart = canQuiz(sizes[source]);

  return (
    <Screen title={builder.title}>
      <Page>
        <Section caption={builder.source}>
          <SourcePicker value={source} sizes={sizes} onChange={setSource} />
          {(source === 'lessons' ? catalog.books : []).map((book) => (
            <BookBranch
              key={book.id}
              book={book}
              selected={selected}
              onToggle={(group) => setSelected((before) => toggleGroup(before, group))}
            />
          ))}
        </Section>
        <Section caption={builder.direction}>
          <Pills
            name={builder.direction}
            options={DIRECTIONS}
            value={quizDirection}
            label={(direction) => directions[direction]}
            onChange={(direction) => changeSettings({ quizDirection: direction })}
          />
        </Section>
        <Section caption={builder.count}>
          <CountPicker
            asked={quizCount}
            sourceSize={sizes[source]}
            onChange={(count) => changeSettings({ quizCount: count })}
          />
        </Section>
      </Page>
      <Footer>
        {canStart ? null : <Hint>{quiz.tooFewWords}</Hint>}
        <Button
          look="filled"
          label={builder.start}
          disabled={!canStart}
          onPress={() => startQuiz(source, source === 'lessons' ? lessonIds : [])}
        />
      </Footer>
    </Screen>
  );
}
