import { dealDeck, deckSummary, swipeCard } from './deck';

function swipeThrough(wordIds, swipes) {
  let deck = dealDeck(wordIds);
  const grades = swipes.map((knewIt) => {
    const swiped = swipeCard(deck, knewIt);
    deck = swiped.deck;
    return swiped.grade;
  });
  return { deck, grades };
}

test('"Again" sends the card to the end, and "I knew it" takes it out', () => {
  expect(swipeThrough(['a', 'b', 'c'], [false, true]).deck.queue).toEqual(['c', 'a']);
});

test('every "Again" is a miss, and "I knew it" counts only on a first showing', () => {
  expect(swipeThrough(['a', 'b'], [false, true, false, true]).grades).toEqual([
    { wordId: 'a', isCorrect: false },
    { wordId: 'b', isCorrect: true },
    { wordId: 'a', isCorrect: false },
    undefined,
  ]);
});

test('the summary counts cards, not swipes', () => {
  const { deck } = swipeThrough(['a', 'b', 'c'], [false, true, true, false, false, true]);
  expect(deck).toMatchObject({ queue: [], turn: 6 });
  expect(deckSummary(deck)).toEqual({ known: 2, again: 1 });
});

test('a swipe after the last card changes nothing', () => {
  const { deck } = swipeThrough(['a'], [true]);
  expect(swipeCard(deck, false)).toEqual({ deck });
});
