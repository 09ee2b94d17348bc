// Home's way into the marked words: the list, or their quiz in one tap.

import type { ReactElement } from 'react';

import { useMenus, useTypography } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useLoaded } from '@/hooks/use-loaded';
import { useListSize, useWordStates } from '@/hooks/use-records';
import { useStartQuiz } from '@/hooks/use-start-quiz';
import { canQuiz, MIN_SOURCE_WORDS } from '@/models/quiz';
import { sortedWordIds } from '@/models/word-lists';
import { useStack } from '@/navigation/routes';

import { ArabicText } from '../ArabicText';
import { LIST_ICONS } from '../list-icons';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { View } from '../ui/styled';
import { Tappable } from '../ui/Tappable';

const MOST_SHOWN = 4;

/** One line high from the start. A word that does not fit wraps out of sight, and is never cut in half. */
function LatestMarked(): ReactElement {
  const { catalog, lexicon } = useServices();
  const words = useLoaded(lexicon);
  const states = useWordStates();
  const height = useTypography().arabic.inline.lineHeight;
  const latest = words
    ? sortedWordIds(states, 'marked', 'date', catalog.wordIds).slice(0, MOST_SHOWN).map(words.word)
    : [];
  return (
    <View aria-hidden className="-mt-2 flex-row-reverse flex-wrap gap-x-5 overflow-hidden" style={{ height }}>
      {latest.map(({ id, arabic }) => (
        <ArabicText key={id} size="inline" numberOfLines={1}>
          {arabic}
        </ArabicText>
      ))}
    </View>
  );
}

export function MarkedCard(): ReactElement {
  const menus = useMenus();
  const stack = useStack();
  const startQuiz = useStartQuiz();
  const size = useListSize('marked');
  const isReady = canQuiz(size);

  return (
    <Card testID="marked-card" className={isReady ? 'px-3.5 pb-3' : 'px-3.5'}>
      <Tappable onPress={() => stack.navigate('WordList', { kind: 'marked' })}>
        <View className="flex-row items-center gap-2 py-2">
          <Icon {...LIST_ICONS.marked} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <Label weight="bold">{menus.sources.marked}</Label>
            <Label size="caption" tone="soft">
              {menus.words(size)}
            </Label>
            {isReady ? null : (
              <Label size="caption" tone="soft" width="line">
                {menus.today.flagMore(MIN_SOURCE_WORDS - size, size === 0)}
              </Label>
            )}
          </View>
          <Icon name="forward" color="soft" size={20} />
        </View>
        {isReady ? <LatestMarked /> : null}
      </Tappable>
      {isReady ? (
        <Button testID="marked-quiz-start" label={menus.quiz.marked} onPress={() => startQuiz('marked')} />
      ) : null}
    </Card>
  );
}
