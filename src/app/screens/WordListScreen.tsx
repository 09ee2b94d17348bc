// Marked, Favorites or Difficult.

import type { ReactElement } from 'react';

import { LIST_ICONS } from '@/components/list-icons';
import { PracticeBar } from '@/components/quiz/PracticeBar';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Label } from '@/components/ui/Label';
import { StudyList } from '@/components/words/StudyList';
import { UnmarkOffer } from '@/components/words/UnmarkOffer';
import { useMenus } from '@/context/presentation-context';
import { useListedWords } from '@/hooks/use-listed-words';
import { useListSize, useSettings } from '@/hooks/use-records';
import { useStartQuiz } from '@/hooks/use-start-quiz';
import type { ScreenProps } from '@/navigation/routes';

export function WordListScreen({ route, navigation }: ScreenProps<'WordList'>): ReactElement {
  const { kind } = route.params;
  const { sources, list, quiz, words } = useMenus();
  const startQuiz = useStartQuiz();
  const size = useListSize(kind);
  const [{ listOrder }, changeSettings] = useSettings();
  const { shownIds, currentIds, removeDifficult } = useListedWords(kind, listOrder);
  const otherOrder = listOrder === 'lesson' ? 'date' : 'lesson';

  if (shownIds.length === 0) {
    return (
      <Screen title={sources[kind]}>
        <EmptyState icon={LIST_ICONS[kind]} message={list.empty[kind]} />
      </Screen>
    );
  }
  return (
    <Screen
      title={sources[kind]}
      trailing={
        <IconButton
          icon="sort"
          label={list.sortBy[otherOrder]}
          onPress={() => changeSettings({ listOrder: otherOrder })}
        />
      }
    >
      <StudyList
        showsLesson
        showsRun={kind === 'marked'}
        wordIds={shownIds}
        onRemove={kind === 'difficult' ? removeDifficult : undefined}
        summary={
          <Label size="caption" tone="soft" style={{ paddingHorizontal: 4 }}>
            {`${words(size)} · ${list.orders[listOrder]}`}
          </Label>
        }
        header={kind === 'marked' ? <UnmarkOffer foldsMany wordIds={shownIds} /> : undefined}
        practice={
          <PracticeBar
            cardCount={size}
            sourceSize={size}
            quizLabel={quiz.title}
            onFlashcards={() => navigation.navigate('Flashcards', { wordIds: currentIds() })}
            onQuiz={() => startQuiz(kind)}
          />
        }
      />
    </Screen>
  );
}
