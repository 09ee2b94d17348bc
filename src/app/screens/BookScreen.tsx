// A book's lessons, opened at the one that the learner has reached.

import { useDeferredValue, type ReactElement } from 'react';

import { LessonTitle } from '@/components/LessonTitle';
import { ProgressSummary } from '@/components/ProgressSummary';
import { Screen } from '@/components/Screen';
import { Translated } from '@/components/Translated';
import { TappableCard } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { useOpenAtChild } from '@/components/ui/use-open-at-child';
import { useServices } from '@/context/services-context';
import { useStudyPlace } from '@/hooks/use-study-place';
import type { ScreenProps } from '@/navigation/routes';

const LESSONS_IN_VIEW = 10;

export function BookScreen({ route, navigation }: ScreenProps<'Book'>): ReactElement {
  const { catalog } = useServices();
  const { bookId } = route.params;
  const lessons = catalog.lessonsOf(bookId);
  const currentId = useStudyPlace()?.lessonId;
  const { pageRef, openAtChild } = useOpenAtChild();
  // The lesson before it stays in view, which shows that the list goes on above.
  const firstInView = Math.max(lessons.findIndex((lesson) => lesson.id === currentId) - 1, 0);
  // The rows below the fold follow the first frame, so a phone makes fewer views before it.
  const drawnCount = useDeferredValue(lessons.length, firstInView + LESSONS_IN_VIEW);

  return (
    <Screen title={<Translated texts={catalog.book(bookId).titles} />}>
      <Page ref={pageRef}>
        {lessons.slice(0, drawnCount).map((lesson, index) => (
          <TappableCard
            key={lesson.id}
            testID="lesson-row"
            look={lesson.id === currentId ? 'current' : 'plain'}
            aria-current={lesson.id === currentId || undefined}
            className="px-3.5 py-3"
            onLayout={index > 0 && index === firstInView ? openAtChild : undefined}
            onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
          >
            <ProgressSummary title={<LessonTitle lesson={lesson} />} wordIds={lesson.wordIds} />
          </TappableCard>
        ))}
      </Page>
    </Screen>
  );
}
