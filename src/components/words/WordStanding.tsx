// How far a word has come: the two dots of a marked word's run, or else a tick once it is known.

import times from 'lodash/times';
import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useRecords } from '@/hooks/use-records';
import { FULL_RUN } from '@/models/word-state';

import { Icon } from '../ui/Icon';
import { View } from '../ui/styled';

/** The most width that it takes, with its gap. */
export const STANDING_PX = 30;

export function WordStanding({
  wordId,
  showsRun,
}: {
  wordId: string;
  showsRun?: boolean;
}): ReactElement | null {
  const { word } = useMenus();
  const state = useRecords((records) => records.wordStates.get(wordId));

  if (showsRun && state?.marked) {
    const run = state.run ?? 0;
    return (
      <View
        testID="word-run"
        collapsable={false}
        role="img"
        aria-label={word.run(run, FULL_RUN)}
        className="flex-row gap-1"
      >
        {times(FULL_RUN, (dot) => (
          <View
            key={dot}
            className={`h-2.5 w-2.5 rounded-card border ${dot < run ? 'border-good bg-good' : 'border-soft'}`}
          />
        ))}
      </View>
    );
  }
  return state?.known ? (
    // A phone would flatten a view that has only a role and a label.
    <View collapsable={false} role="img" aria-label={word.known}>
      <Icon name="known" color="good" size={18} />
    </View>
  ) : null;
}
