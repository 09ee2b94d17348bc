// A book's lessons.

import type { ReactElement } from 'react';

import { ProgressCard } from '@/components/ProgressCard';
import { Screen } from '@/components/Screen';
import { Translated } from '@/components/Translated';
import { Page } from '@/components/ui/Page';
import { useServices } from '@/context/services-context';
import type { ScreenProps } from '@/hooks/routes';

export function BookScreen({ route, navigation }: ScreenProps<'Book'>): ReactElement {
  const { catalog } = useServices();
  const { bookId } = route.params;
  return (
    <Screen title={<Translated texts={catalog.book(bookId).titles} />}>
      <Page>
        {catalog.lessonsOf(bookId).map(({ id, number, titles, wordIds }) => (
          <ProgressCard
            key={id}
            testID="lesson-row"
            title={<Translated texts={titles} render={(text) => `${number}. ${text}`} />}
            wordIds={wordIds}
            onPress={() => navigation.navigate('Lesson', { lessonId: id })}
          />
        ))}
      </Page>
    </Screen>
  );
}
