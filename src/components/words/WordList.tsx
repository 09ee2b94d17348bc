// A list of words that draws only the rows in view, opens their details and follows "Play all".

import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';

import { useTextScale } from '@/context/presentation-context';
import { useFirstScreenful } from '@/hooks/use-first-screenful';
import { useLexicon } from '@/hooks/use-lexicon';
import { useStack } from '@/navigation/routes';

import { RemovableWordRow } from './RemovableWordRow';
import { useFollowRecital } from './use-follow-recital';
import type { SelfTest } from './use-self-test';
import { WordRow } from './WordRow';
import { PAGE_SPACING } from '../ui/Page';

// These only decide how many rows are drawn before any has been measured.
const USUAL_HEADER_PX = 160;
const USUAL_ROW_PX = 112;
const MOST_ROWS_IN_VIEW = 20;

const FRAME = { flex: 1, minHeight: 0 };
const BELOW_HEADER = { paddingBottom: PAGE_SPACING.gap };

type WordListProps = {
  wordIds: readonly string[];
  header: ReactElement;
  showsLesson?: boolean;
  selfTest?: SelfTest;
  onRemove?: (wordId: string) => void;
};

export function WordList({ wordIds, header, showsLesson, selfTest, onRemove }: WordListProps): ReactElement {
  const lexicon = useLexicon();
  const stack = useStack();
  const textScale = useTextScale();
  const list = useFollowRecital(wordIds);
  const placedIds = useFirstScreenful(wordIds, MOST_ROWS_IN_VIEW);
  const open = (wordId: string): void => stack.navigate('WordDetail', { wordIds, startId: wordId });

  function renderRow({ item: wordId }: { item: string }): ReactElement {
    const isConcealed = selfTest?.isConcealed(wordId);
    const onPress = selfTest && isConcealed ? selfTest.reveal : open;
    const row = { word: lexicon.word(wordId), isConcealed, showsLesson, onPress };
    // Rows are reused for other words. The key keeps a swipe from passing to the next one.
    return onRemove ? <RemovableWordRow key={wordId} {...row} onRemove={onRemove} /> : <WordRow {...row} />;
  }

  return (
    <LegendList
      ref={list}
      data-testid="word-list"
      style={FRAME}
      contentContainerStyle={PAGE_SPACING}
      data={placedIds}
      keyExtractor={(wordId) => wordId}
      renderItem={renderRow}
      // Without it, the rows that are drawn would ignore a change of `renderRow`.
      extraData={renderRow}
      recycleItems
      estimatedItemSize={USUAL_ROW_PX * textScale}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={BELOW_HEADER}
      estimatedHeaderSize={USUAL_HEADER_PX * textScale}
    />
  );
}
