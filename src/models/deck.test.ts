import { dealDeck, deckSummary, swipeCard, takeBackSwipe } from './deck';

function swipeThrough(wordIds, swipes) {
  let deck = { ...dealDeck(wordIds), queue: wordIds };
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

test('the same words are dealt in two orders', () => {
  const wordIds = [...'abcdefghij'];
  const [first, second] = [dealDeck(wordIds).queue, dealDeck(wordIds).queue];
  expect(first).not.toEqual(second);
  expect([...first].sort()).toEqual(wordIds);
});

test('a swipe that is taken back leaves the card on top as a first showing, in a new turn', () => {
  const before = dealDeck(['a', 'b']);
  const deck = takeBackSwipe(swipeCard(before, false).deck, before);
  expect(deck).toMatchObject({ queue: before.queue, turn: 2 });
  expect(swipeCard(deck, true).grade).toEqual({ wordId: before.queue[0], isCorrect: true });
});

test('a swipe after the last card changes nothing', () => {
  const { deck } = swipeThrough(['a'], [true]);
  expect(swipeCard(deck, false)).toEqual({ deck });
});
