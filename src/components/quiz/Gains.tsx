// The words of a round that were answered rightly: first those that it made known.

import difference from 'lodash/difference';
import { useState, type ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useLexicon } from '@/hooks/use-lexicon';
import { knownAmong } from '@/models/progress';
import { readyToUnmark } from '@/models/word-lists';
import type { Routes } from '@/navigation/routes';
import { CONTROL_PX } from '@/styles/spacing';

import { ArabicText } from '../ArabicText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { View } from '../ui/styled';
import { TagToggle } from '../words/TagToggle';
import { WordMeaning } from '../words/WordMeaning';
import { STANDING_PX, WordStanding } from '../words/WordStanding';

type WordGroupProps = { testID: string; caption: string; wordIds: string[]; showsRun: boolean };

function WordGroup({ wordIds, showsRun, ...section }: WordGroupProps): ReactElement | null {
  const lexicon = useLexicon();
  if (wordIds.length === 0) {
    return null;
  }
  return (
    <Section {...section}>
      <Card className="mb-2 py-1 pl-3.5">
        {wordIds.map(lexicon.word).map((word) => (
          <View key={word.id} className="flex-row items-center">
            <View accessible className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
              <WordMeaning word={word} size="body" besidePx={CONTROL_PX + STANDING_PX} />
              <WordStanding wordId={word.id} showsRun={showsRun} />
              <ArabicText size="inline" width="grow">
                {word.arabic}
              </ArabicText>
            </View>
            <TagToggle tag="marked" wordId={word.id} subject={word.transliteration} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function Gains({ plan, answers, knownBefore }: Routes['QuizResult']): ReactElement {
  const { store } = useServices();
  const { result } = useMenus();
  // As the round left them, so that no line moves to another group under the finger.
  const [states] = useState(() => store.get('wordStates'));
  const showsRun = plan.source === 'marked';
  const rightIds = answers.filter((answer) => answer.isCorrect).map((answer) => answer.wordId);
  // The offer to unmark names its words itself.
  const shownIds = difference(rightIds, showsRun ? readyToUnmark(states, rightIds) : []);
  const gainedIds = difference(knownAmong(states, shownIds), knownBefore);
  return (
    <>
      <WordGroup testID="now-known" caption={result.nowKnown} wordIds={gainedIds} showsRun={showsRun} />
      <WordGroup
        testID="answered-right"
        caption={result.answeredRight}
        wordIds={difference(shownIds, gainedIds)}
        showsRun={showsRun}
      />
    </>
  );
}
