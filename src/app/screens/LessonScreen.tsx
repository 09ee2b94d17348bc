// A lesson's words, in parts if there are many.

import type { ReactElement } from 'react';

import { ProgressSummary } from '@/components/ProgressSummary';
import { PracticeBar } from '@/components/quiz/PracticeBar';
import { Screen } from '@/components/Screen';
import { Translated } from '@/components/Translated';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { inParts } from '@/components/words/PartHeader';
import { StudyList } from '@/components/words/StudyList';
import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useLessonName } from '@/hooks/use-lesson-name';
import { useStartQuiz } from '@/hooks/use-start-quiz';
import { lessonScope } from '@/models/quiz-scopes';
import type { ScreenProps } from '@/navigation/routes';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactElement {
  const { catalog, store } = useServices();
  const lesson = catalog.lesson(route.params.lessonId);
  const { id, titles, wordIds } = lesson;
  const menus = useMenus();
  const name = useLessonName(id);
  const startQuiz = useStartQuiz();
  const quiz = lessonScope(lesson, catalog.lessonsOf(lesson.bookId));
  const continueFromHere = (): void => store.set({ lastLessonId: id });

  function openFlashcards(): void {
    continueFromHere();
    navigation.navigate('Flashcards', { wordIds });
  }

  const summary = <ProgressSummary title={<Translated texts={titles} />} wordIds={wordIds} />;
  const practice = (
    <PracticeBar
      cardCount={wordIds.length}
      sourceSize={quiz.wordIds.length}
      quizLabel={quiz.occasion ? menus.quiz.thisLesson : menus.quiz.upToLesson(lesson.number)}
      onFlashcards={openFlashcards}
      onQuiz={() => startQuiz(quiz)}
    />
  );

  if (wordIds.length === 0) {
    return (
      <Screen title={name}>
        <Page>
          {summary}
          <EmptyState icon={{ name: 'again', color: 'soft' }} message={menus.reviewHint} />
        </Page>
        {practice}
      </Screen>
    );
  }
  return (
    <Screen title={name}>
      <StudyList
        key={id}
        wordIds={wordIds}
        items={inParts(lesson)}
        openAt={route.params.openAt}
        summary={summary}
        practice={practice}
        onPlayAll={continueFromHere}
      />
    </Screen>
  );
}
