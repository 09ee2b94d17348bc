// Starts a quiz, with the direction and count that the learner last chose.

import { useServices } from '@/context/services-context';
import { listScope, type QuizScope } from '@/models/quiz-scopes';
import type { ListKind } from '@/models/word-lists';
import { useStack } from '@/navigation/routes';

export function useStartQuiz(): (of: QuizScope | ListKind) => void {
  const { store, catalog } = useServices();
  const stack = useStack();
  return (of) => {
    const { quizDirection: direction, quizCount: count } = store.get('settings');
    const scope = typeof of === 'string' ? listScope(of, store.get('wordStates'), catalog.wordIds) : of;
    stack.navigate('Quiz', { direction, count, ...scope });
  };
}
