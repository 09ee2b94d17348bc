// A deck of flashcards, and its summary.

import { useState, type ReactElement } from 'react';

import { DeckSummary } from '@/components/flashcards/DeckSummary';
import { Flashcard } from '@/components/flashcards/Flashcard';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Footer } from '@/components/ui/Footer';
import { Hint } from '@/components/ui/Hint';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { View } from '@/components/ui/styled';
import { SwipeArea } from '@/components/ui/Swipeable';
import { useMenus } from '@/context/presentation-context';
import { useDeck } from '@/hooks/use-deck';
import { useLexicon } from '@/hooks/use-lexicon';
import { useSettings } from '@/hooks/use-records';
import { useIsCramped } from '@/hooks/use-screen-room';
import { useAutoplay } from '@/hooks/use-speaker';
import { percent } from '@/models/progress';
import type { ScreenProps } from '@/navigation/routes';

export function FlashcardsScreen({ route, navigation }: ScreenProps<'Flashcards'>): ReactElement {
  const menus = useMenus();
  const { cards } = menus;
  const lexicon = useLexicon();
  const isCramped = useIsCramped();
  const [{ autoplay }] = useSettings();
  const { deck, swipe, canUndo, undo } = useDeck(route.params.wordIds);
  const [flippedTurn, setFlippedTurn] = useState<number | null>(null);
  const isFlipped = flippedTurn === deck.turn;
  const word = deck.queue[0] === undefined ? null : lexicon.word(deck.queue[0]);
  useAutoplay(word && autoplay ? word.audioFile : null, deck.turn);

  const undoButton = <IconButton icon="undo" label={menus.undo} disabled={!canUndo} onPress={undo} />;
  if (!word) {
    return (
      <Screen title={cards.title} trailing={undoButton}>
        <DeckSummary deck={deck} onDone={() => navigation.goBack()} />
      </Screen>
    );
  }

  return (
    <Screen title={cards.left(deck.queue.length)} trailing={undoButton}>
      <View className="flex-1 gap-2.5 overflow-hidden px-4 py-2.5">
        <ProgressBar isMoving percent={percent(deck.size - deck.queue.length, deck.size)} />
        <SwipeArea>
          <Flashcard key={deck.turn} word={word} isFlipped={isFlipped} onSwipe={swipe} />
        </SwipeArea>
        {isCramped ? null : <Hint>{cards.hint}</Hint>}
      </View>
      <Footer>
        <Button
          look="filled"
          icon="flip"
          label={cards.flip}
          onPress={() => setFlippedTurn(isFlipped ? null : deck.turn)}
        />
        <Columns>
          <Button
            icon="again"
            iconColor="bad"
            label={cards.again}
            meaning={deck.turn}
            onPress={() => swipe(false)}
          />
          <Button
            icon="tick"
            iconColor="good"
            label={cards.knewIt}
            meaning={deck.turn}
            onPress={() => swipe(true)}
          />
        </Columns>
      </Footer>
    </Screen>
  );
}
