// Flashcards and Quiz at the foot of a lesson or a list, with the quiz's direction and count.

import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import { useSettings } from '@/hooks/use-records';
import { useIsCramped, useIsNarrowerThan } from '@/hooks/use-screen-room';
import { canQuiz, questionCount } from '@/models/quiz';
import { useStack } from '@/navigation/routes';

import { Button, BUTTON_LOOKS } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';
import { SplitButton } from '../ui/SplitButton';
import { ScrollView, View } from '../ui/styled';

import { QuizOptions } from './QuizOptions';

type PracticeBarProps = {
  cardCount: number;
  sourceSize: number;
  quizLabel: string;
  onFlashcards: () => void;
  onQuiz: () => void;
};

const OPTIONS_SHARE_OF_SCREEN = 0.42;
const NARROWEST_FOR_TWO_LABELS = 350;

function FlashcardsButton({ onPress }: { onPress: () => void }): ReactElement {
  const { title } = useMenus().cards;
  const isNarrow = useIsNarrowerThan(NARROWEST_FOR_TWO_LABELS);
  return isNarrow ? (
    <IconButton
      icon="cards"
      color="brand"
      label={title}
      className={BUTTON_LOOKS.outlined.box}
      onPress={onPress}
    />
  ) : (
    <Button className="grow-0" label={title} onPress={onPress} />
  );
}

export function PracticeBar(props: PracticeBarProps): ReactElement {
  const { cardCount, sourceSize, quizLabel, onFlashcards, onQuiz } = props;
  const { quiz, directions } = useMenus();
  const stack = useStack();
  const [{ quizDirection, quizCount }] = useSettings();
  const isCramped = useIsCramped();
  const maxHeight = useWindowDimensions().height * OPTIONS_SHARE_OF_SCREEN;
  const [isOpen, setIsOpen] = useState(false);
  const canStart = canQuiz(sourceSize);
  const options = `${directions[quizDirection]} · ${questionCount(quizCount, sourceSize)}`;

  useEffect(() => stack.addListener('blur', () => setIsOpen(false)), [stack]);

  return (
    <Footer>
      {isOpen && canStart ? (
        <ScrollView style={{ maxHeight }}>
          <QuizOptions sourceSize={sourceSize} />
        </ScrollView>
      ) : null}
      <View className="flex-row gap-2">
        {cardCount > 0 ? <FlashcardsButton onPress={onFlashcards} /> : null}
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
