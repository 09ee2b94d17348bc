// A list of words that opens their details.

import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useTextScale } from '@/context/presentation-context';
import { useLexicon } from '@/hooks/use-lexicon';
import { useStack, type ListSpot } from '@/navigation/routes';

import { ListPage, type ListWiring } from '../ui/ListPage';
import { SwipeArea } from '../ui/Swipeable';

import { RemovableWordRow } from './RemovableWordRow';
import type { SelfTest } from './use-self-test';
import { WordRow, type WordRowProps } from './WordRow';

// It only decides how many rows are drawn before any has been measured.
const USUAL_ROW_PX = 102;

/** A word's id, or the heading of a part. */
export type ListItem = string | { part: number; heading: ReactElement };

export type WordListProps = Pick<WordRowProps, 'showsLesson' | 'showsRun'> & {
  wordIds: readonly string[];
  /** The same words, with headings among them. */
  items?: readonly ListItem[];
  /** Each new one scrolls the list, as does a new `listKey`. */
  openAt?: ListSpot;
  listKey?: string;
  header?: ReactElement;
  footer?: ReactElement;
  selfTest?: SelfTest;
  onRemove?: (wordId: string) => void;
  wiring?: ListWiring;
};

const keyOf = (item: ListItem): string => (typeof item === 'string' ? item : `part ${item.part}`);

function indexOfSpot(items: readonly ListItem[], spot: ListSpot | undefined): number {
  if (!spot) {
    return 0;
  }
  const isThere = (item: ListItem): boolean =>
    'wordId' in spot ? item === spot.wordId : typeof item !== 'string' && item.part === spot.part;
  return Math.max(items.findIndex(isThere), 0);
}

export function WordList(props: WordListProps): ReactElement {
  const { wordIds, openAt, listKey, header, footer, selfTest, onRemove, wiring, showsLesson, showsRun } =
    props;
  const items = props.items ?? wordIds;
  const lexicon = useLexicon();
  const stack = useStack();
  const textScale = useTextScale();
  const ownRef = useRef<LegendListRef>(null);
  const listRef = wiring?.ref ?? ownRef;
  const [first] = useState(() => ({ openAt, listKey, index: indexOfSpot(items, openAt) }));

  const scrollToSpot = useEffectEvent(() => {
    const index = indexOfSpot(items, openAt);
    void (index > 0
      ? listRef.current?.scrollToIndex({ index, animated: false })
      : listRef.current?.scrollToOffset({ offset: 0, animated: false }));
  });
  useEffect(() => {
    if (openAt !== first.openAt || listKey !== first.listKey) {
      scrollToSpot();
    }
  }, [openAt, listKey, first]);

  function open(wordId: string): void {
    Keyboard.dismiss();
    stack.navigate('WordDetail', { wordIds, startId: wordId });
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item !== 'string') {
      return item.heading;
    }
    const isConcealed = selfTest?.isConcealed(item);
    const onPress = selfTest && isConcealed ? selfTest.reveal : open;
    const row = { word: lexicon.word(item), isConcealed, showsLesson, showsRun, onPress };
    // Rows are reused for other words. The key keeps a swipe from passing to the next one.
    return onRemove ? <RemovableWordRow key={item} {...row} onRemove={onRemove} /> : <WordRow {...row} />;
  }

  const list = (
    <ListPage
      {...wiring}
      ref={listRef}
      data-testid="word-list"
      data={items}
      keyExtractor={keyOf}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      // Without it, the rows that are drawn would ignore a change of `renderItem`.
      extraData={renderItem}
      estimatedItemSize={USUAL_ROW_PX * textScale}
      firstInView={first.index}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
  return onRemove ? <SwipeArea>{list}</SwipeArea> : list;
}
