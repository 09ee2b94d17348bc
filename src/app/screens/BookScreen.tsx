// A book's lessons, opened at the one that the learner has reached.

import type { ReactElement } from 'react';

import { LessonTitle } from '@/components/LessonTitle';
import { ProgressSummary } from '@/components/ProgressSummary';
import { Screen } from '@/components/Screen';
import { Translated } from '@/components/Translated';
import { TappableCard } from '@/components/ui/Card';
import { ListPage } from '@/components/ui/ListPage';
import { useTextScale } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useStudyPlace } from '@/hooks/use-study-place';
import type { ScreenProps } from '@/navigation/routes';

const USUAL_ROW_PX = 84;

export function BookScreen({ route, navigation }: ScreenProps<'Book'>): ReactElement {
  const { catalog } = useServices();
  const { bookId } = route.params;
  const lessons = catalog.lessonsOf(bookId);
  const currentId = useStudyPlace()?.lessonId;
  // The lesson before it stays in view, which shows that the list goes on above.
  const firstInView = lessons.findIndex((lesson) => lesson.id === currentId) - 1;
  const rowPx = USUAL_ROW_PX * useTextScale();

  return (
    <Screen title={<Translated texts={catalog.book(bookId).titles} />}>
      <ListPage
        data={lessons}
        extraData={currentId}
        keyExtractor={(lesson) => String(lesson.id)}
        estimatedItemSize={rowPx}
        // A book is short, so once the screen is up all of it is drawn, and scrolling costs nothing.
        drawDistance={4 * lessons.length * rowPx}
        firstInView={firstInView}
        renderItem={({ item: lesson }) => (
          <TappableCard
            testID="lesson-row"
            look={lesson.id === currentId ? 'current' : 'plain'}
            aria-current={lesson.id === currentId || undefined}
            className="px-3.5 py-3"
            onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
          >
            <ProgressSummary title={<LessonTitle lesson={lesson} />} wordIds={lesson.wordIds} />
          </TappableCard>
        )}
      />
    </Screen>
  );
}
