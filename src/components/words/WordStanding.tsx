// How far a word has come: the two dots of a marked word's run, or else a tick once it is known.

import times from 'lodash/times';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMenus, usePalette } from '@/context/presentation-context';
import { useRecords } from '@/hooks/use-records';
import { FULL_RUN } from '@/models/word-state';

import { Icon } from '../ui/Icon';
import { Box } from '../ui/styled';

/** The most width that it takes, with its gap. */
export const STANDING_PX = 30;

const STYLES = StyleSheet.create({
  run: { flexDirection: 'row', gap: 4 },
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 1 },
});

export function WordStanding({
  wordId,
  showsRun,
}: {
  wordId: string;
  showsRun?: boolean;
}): ReactElement | null {
  const { word } = useMenus();
  const { good, soft } = usePalette();
  const state = useRecords((records) => records.wordStates.get(wordId));

  if (showsRun && state?.marked) {
    const run = state.run ?? 0;
    return (
      <Box
        testID="word-run"
        collapsable={false}
        role="img"
        aria-label={word.run(run, FULL_RUN)}
        style={STYLES.run}
      >
        {times(FULL_RUN, (dot) => (
          <Box
            key={dot}
            style={[
              STYLES.dot,
              dot < run ? { borderColor: good, backgroundColor: good } : { borderColor: soft },
            ]}
          />
        ))}
      </Box>
    );
  }
  return state?.known ? (
    // A phone would flatten a view that has only a role and a label.
    <Box collapsable={false} role="img" aria-label={word.known}>
      <Icon name="known" color="good" size={18} />
    </Box>
  ) : null;
}
