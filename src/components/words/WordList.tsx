// A virtualized list of words that opens their details and follows "Play all".

import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useStack } from '@/hooks/routes';
import { useFollowRecital } from '@/hooks/use-follow-recital';
import { useLexicon } from '@/hooks/use-lexicon';
import type { SelfTest } from '@/hooks/use-self-test';

import { PAGE_CLASSES } from '../ui/Page';
import { RemovableWordRow } from './RemovableWordRow';
import { WordRow } from './WordRow';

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
  const following = useFollowRecital(wordIds);
  const open = (wordId: string): void => stack.navigate('WordDetail', { wordIds, startId: wordId });

  function renderRow({ item: wordId }: { item: string }): ReactElement {
    const isConcealed = selfTest?.isConcealed(wordId);
    const onPress = selfTest && isConcealed ? selfTest.reveal : open;
    const row = { word: lexicon.word(wordId), isConcealed, showsLesson, onPress };
    return onRemove ? <RemovableWordRow {...row} onRemove={onRemove} /> : <WordRow {...row} />;
  }

  return (
    <FlatList
      testID="word-list"
      className="flex-1"
      contentContainerClassName={PAGE_CLASSES}
      data={wordIds}
      keyExtractor={(wordId) => wordId}
      renderItem={renderRow}
      ListHeaderComponent={header}
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      windowSize={5}
      {...following}
    />
  );
}
