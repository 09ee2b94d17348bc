// Starts a quiz with the direction and count that the builder last had.

import { useServices } from '@/context/services-context';
import type { QuizSource } from '@/models/quiz';
import { listedWordIds } from '@/models/word-lists';
import { useStack } from '@/navigation/routes';

export function useStartQuiz(): (source: QuizSource, lessonIds?: number[]) => void {
  const { store, catalog } = useServices();
  const stack = useStack();
  return (source, lessonIds = []) => {
    const { quizDirection: direction, quizCount: count } = store.get('settings');
    const wordIds =
      source === 'lessons' ? catalog.wordIdsIn(lessonIds) : listedWordIds(store.get('wordStates'), source);
    stack.navigate('Quiz', { source, lessonIds, wordIds, direction, count });
  };
}
