// A lesson's words.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressSummary } from '@/components/ProgressSummary';
import { Screen } from '@/components/Screen';
import { Translated } from '@/components/Translated';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { PracticeButtons } from '@/components/words/PracticeButtons';
import { StudyTools } from '@/components/words/StudyTools';
import { useSelfTest } from '@/components/words/use-self-test';
import { WordList } from '@/components/words/WordList';
import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useLessonName } from '@/hooks/use-lesson-name';
import { useStartQuiz } from '@/hooks/use-start-quiz';
import type { ScreenProps } from '@/navigation/routes';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactElement {
  const { id, titles, wordIds } = useServices().catalog.lesson(route.params.lessonId);
  const menus = useMenus();
  const name = useLessonName(id);
  const startQuiz = useStartQuiz();
  const selfTest = useSelfTest();
  const summary = <ProgressSummary title={<Translated texts={titles} />} wordIds={wordIds} />;

  if (wordIds.length === 0) {
    return (
      <Screen title={name}>
        <Page>
          {summary}
          <EmptyState icon={{ name: 'again', color: 'soft' }} message={menus.reviewHint} />
        </Page>
      </Screen>
    );
  }

  const header = (
    <View className="gap-2.5 pb-1">
      {summary}
      <PracticeButtons
        wordCount={wordIds.length}
        quizLabel={menus.quiz.thisLesson}
        onFlashcards={() => navigation.navigate('Flashcards', { wordIds })}
        onQuiz={() => startQuiz('lessons', [id])}
      />
    </View>
  );
  return (
    <Screen title={name}>
      <WordList wordIds={wordIds} header={header} selfTest={selfTest} />
      <StudyTools wordIds={wordIds} selfTest={selfTest} />
    </Screen>
  );
}
