// Choosing a quiz's words, direction and length.

import { useState, type ReactElement } from 'react';

import { BookBranch } from '@/components/quiz/BookBranch';
import { QuizOptions } from '@/components/quiz/QuizOptions';
import { SourcePicker } from '@/components/quiz/SourcePicker';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Hint } from '@/components/ui/Hint';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useListSize } from '@/hooks/use-records';
import { useStartQuiz } from '@/hooks/use-start-quiz';
import { canQuiz, type QuizSource } from '@/models/quiz';
import { lessonsScope } from '@/models/quiz-scopes';
import { toggleGroup } from '@/models/selection';

export function QuizBuilderScreen(): ReactElement {
  const { catalog } = useServices();
  const { builder, quiz } = useMenus();
  const startQuiz = useStartQuiz();
  const [source, setSource] = useState<QuizSource>('lessons');
  const [selected, setSelected] = useState<ReadonlySet<number>>(new Set());
  const lessons = lessonsScope(catalog.lessons.filter((lesson) => selected.has(lesson.id)));
  const sizes = {
    lessons: lessons.wordIds.length,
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
        <QuizOptions sourceSize={sizes[source]} />
      </Page>
      <Footer>
        {canStart ? null : <Hint>{quiz.tooFewWords}</Hint>}
        <Button
          look="filled"
          label={builder.start}
          disabled={!canStart}
          onPress={() => startQuiz(source === 'lessons' ? lessons : source)}
        />
      </Footer>
    </Screen>
  );
}
