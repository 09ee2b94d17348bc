// A deck of flashcards, and its summary.

import { useState, type ReactElement } from 'react';

import { DeckSummary } from '@/components/flashcards/DeckSummary';
import { Flashcard } from '@/components/flashcards/Flashcard';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Footer } from '@/components/ui/Footer';
import { Hint } from '@/components/ui/Hint';
import { Page } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useMenus } from '@/context/presentation-context';
import { useDeck } from '@/hooks/use-deck';
import { useLexicon } from '@/hooks/use-lexicon';
import { useSettings } from '@/hooks/use-records';
import { useAutoplay } from '@/hooks/use-speaker';
import { percent } from '@/models/progress';
import type { ScreenProps } from '@/navigation/routes';

export function FlashcardsScreen({ route, navigation }: ScreenProps<'Flashcards'>): ReactElement {
  const { cards } = useMenus();
  const lexicon = useLexicon();
  const [{ autoplay }] = useSettings();
  const { deck, swipe } = useDeck(route.params.wordIds);
  const [flippedTurn, setFlippedTurn] = useState<number | null>(null);
  const isFlipped = flippedTurn === deck.turn;
  const word = deck.queue[0] === undefined ? null : lexicon.word(deck.queue[0]);
  useAutoplay(word && autoplay ? word.audioFile : null, deck.turn);

  if (!word) {
    return (
      <Screen title={cards.title}>
        <DeckSummary deck={deck} onDone={() => navigation.goBack()} />
      </Screen>
    );
  }

  return (
    <Screen title={cards.left(deck.queue.length)}>
      <Page>
        <ProgressBar percent={percent(deck.size - deck.queue.length, deck.size)} />
        <Flashcard key={deck.turn} word={word} isFlipped={isFlipped} onSwipe={swipe} />
        <Hint>{cards.hint}</Hint>
      </Page>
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
