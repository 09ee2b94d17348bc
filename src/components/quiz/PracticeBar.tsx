// Flashcards and Quiz at the foot of a lesson or a list, with the quiz's direction and count.

import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { useSettings } from '@/hooks/use-records';
import { canQuiz, questionCount } from '@/models/quiz';
import { useStack } from '@/navigation/routes';

import { QuizOptions } from './QuizOptions';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { SplitButton } from '../ui/SplitButton';
import { ScrollView, View } from '../ui/styled';

type PracticeBarProps = {
  cardCount: number;
  sourceSize: number;
  quizLabel: string;
  onFlashcards: () => void;
  onQuiz: () => void;
};

const OPTIONS_SHARE_OF_SCREEN = 0.42;

export function PracticeBar(props: PracticeBarProps): ReactElement {
  const { cardCount, sourceSize, quizLabel, onFlashcards, onQuiz } = props;
  const { cards, quiz, directions } = useMenus();
  const [{ quizDirection, quizCount }] = useSettings();
  const isCramped = useIsCramped();
  const maxHeight = useWindowDimensions().height * OPTIONS_SHARE_OF_SCREEN;
  const [isOpen, setIsOpen] = useState(false);
  const canStart = canQuiz(sourceSize);
  const options = `${directions[quizDirection]} · ${questionCount(quizCount, sourceSize)}`;

  const stack = useStack();
  useEffect(() => stack.addListener('blur', () => setIsOpen(false)), [stack]);

  return (
    <Footer>
      {isOpen && canStart ? (
        <ScrollView style={{ maxHeight }}>
          <QuizOptions sourceSize={sourceSize} />
        </ScrollView>
      ) : null}
      <View className={isCramped ? 'gap-2' : 'flex-row gap-2'}>
        {cardCount > 0 ? <Button className="" label={cards.title} onPress={onFlashcards} /> : null}
        <SplitButton
          label={quizLabel}
          // With large text the line would take the list's room, so there the options show when opened.
          detail={canStart ? (isCramped ? undefined : options) : quiz.tooFewWords}
          arrow={{ label: quiz.options, isOpen, onPress: () => setIsOpen(!isOpen) }}
          disabled={!canStart}
          onPress={onQuiz}
        />
      </View>
    </Footer>
  );
}
