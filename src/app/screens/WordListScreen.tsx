// Marked, Favorites or Difficult.

import { useState, type ReactElement } from 'react';

import { LIST_ICONS } from '@/components/list-icons';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListToolbar } from '@/components/words/ListToolbar';
import { StudyTools } from '@/components/words/StudyTools';
import { useSelfTest } from '@/components/words/use-self-test';
import { WordList } from '@/components/words/WordList';
import { useMenus } from '@/context/presentation-context';
import { useListedWords } from '@/hooks/use-listed-words';
import type { ListOrder } from '@/models/word-lists';
import type { ScreenProps } from '@/navigation/routes';

export function WordListScreen({ route, navigation }: ScreenProps<'WordList'>): ReactElement {
  const { kind } = route.params;
  const menus = useMenus();
  const selfTest = useSelfTest();
  const [order, setOrder] = useState<ListOrder>('lesson');
  const { shownIds, currentIds, removeDifficult } = useListedWords(kind, order);

  if (shownIds.length === 0) {
    return (
      <Screen title={menus.sources[kind]}>
        <EmptyState icon={LIST_ICONS[kind]} message={menus.list.empty[kind]} />
      </Screen>
    );
  }

  const openFlashcards = (): void => navigation.navigate('Flashcards', { wordIds: currentIds() });
  return (
    <Screen title={menus.sources[kind]}>
      <WordList
        showsLesson
        wordIds={shownIds}
        header={<ListToolbar kind={kind} order={order} onOrder={setOrder} onFlashcards={openFlashcards} />}
        selfTest={selfTest}
        onRemove={kind === 'difficult' ? removeDifficult : undefined}
      />
      <StudyTools wordIds={shownIds} selfTest={selfTest} />
    </Screen>
  );
}
