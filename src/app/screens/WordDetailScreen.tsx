// One word, with Previous and Next through the list that it was opened from.

import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Footer } from '@/components/ui/Footer';
import { Page } from '@/components/ui/Page';
import { WordFacts } from '@/components/words/WordFacts';
import { useMenus } from '@/context/presentation-context';
import { useLexicon } from '@/hooks/use-lexicon';
import { useAutoplay } from '@/hooks/use-speaker';
import type { ScreenProps } from '@/navigation/routes';

export function WordDetailScreen({ route }: ScreenProps<'WordDetail'>): ReactElement {
  const { wordIds, startId } = route.params;
  const menus = useMenus();
  const [wordId, setWordId] = useState(startId);
  const word = useLexicon().word(wordId);
  const index = wordIds.indexOf(wordId);
  const previousId = wordIds[index - 1];
  const nextId = wordIds[index + 1];
  useAutoplay(null, wordId);

  return (
    <Screen title={menus.placeOf(index + 1, wordIds.length)}>
      <Page key={wordId}>
        <WordFacts word={word} />
      </Page>
      <Footer>
        <Columns>
          <Button
            label={menus.previous}
            disabled={!previousId}
            onPress={() => setWordId(previousId ?? wordId)}
          />
          <Button label={menus.next} disabled={!nextId} onPress={() => setWordId(nextId ?? wordId)} />
        </Columns>
      </Footer>
    </Screen>
  );
}
