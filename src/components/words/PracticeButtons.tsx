// Flashcards and Quiz for a lesson or a list.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { canQuiz } from '@/models/quiz';

import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Hint } from '../ui/Hint';

type PracticeButtonsProps = {
  wordCount: number;
  quizLabel: string;
  onFlashcards: () => void;
  onQuiz: () => void;
};

export function PracticeButtons({
  wordCount,
  quizLabel,
  onFlashcards,
  onQuiz,
}: PracticeButtonsProps): ReactElement {
  const { cards, quiz } = useMenus();
  return (
    <>
      <Columns>
        <Button label={cards.title} disabled={wordCount === 0} onPress={onFlashcards} />
        <Button look="filled" label={quizLabel} disabled={!canQuiz(wordCount)} onPress={onQuiz} />
      </Columns>
      {canQuiz(wordCount) ? null : <Hint>{quiz.tooFewWords}</Hint>}
    </>
  );
}
