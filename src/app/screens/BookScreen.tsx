// A book's lessons.

import type { ReactElement } from 'react';

import { LessonTitle } from '@/components/LessonTitle';
import { ProgressCard } from '@/components/ProgressCard';
import { Screen } from '@/components/Screen';
import { Translated } from '@/components/Translated';
import { Page } from '@/components/ui/Page';
import { useServices } from '@/context/services-context';
import { useFirstScreenful } from '@/hooks/use-first-screenful';
import type { ScreenProps } from '@/navigation/routes';

const LESSONS_IN_VIEW = 9;

export function BookScreen({ route, navigation }: ScreenProps<'Book'>): ReactElement {
  const { catalog } = useServices();
  const { bookId } = route.params;
  const lessons = useFirstScreenful(catalog.lessonsOf(bookId), LESSONS_IN_VIEW);
  return (
    <Screen title={<Translated texts={catalog.book(bookId).titles} />}>
      <Page>
        {lessons.map((lesson) => (
          <ProgressCard
            key={lesson.id}
            testID="lesson-row"
            title={<LessonTitle lesson={lesson} />}
            wordIds={lesson.wordIds}
            onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
          />
        ))}
      </Page>
    </Screen>
  );
}
