// After a marked quiz, offers to unmark the words that are now known, with Undo.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMenus } from '@/context/presentation-context';
import { useAnnouncement } from '@/hooks/use-announcement';

import { useUnmarkKnown } from './use-unmark-known';
import { Button } from '../ui/Button';
import { Label } from '../ui/Label';

export function UnmarkOffer({ wordIds }: { wordIds: readonly string[] }): ReactElement | null {
  const { result } = useMenus();
  const { knownCount, unmarkedCount, unmark, undo } = useUnmarkKnown(wordIds);
  const isDone = unmarkedCount > 0;
  useAnnouncement(isDone ? result.unmarked(unmarkedCount) : null);

  if (knownCount === 0 && !isDone) {
    return null;
  }
  return (
    <View className="gap-2.5 rounded-card bg-surface p-3.5">
      <Label role="status">{isDone ? result.unmarked(unmarkedCount) : result.nowKnown(knownCount)}</Label>
      <Button
        icon={isDone ? 'again' : 'flagOff'}
        label={isDone ? result.undo : result.unmark(knownCount)}
        onPress={isDone ? undo : unmark}
      />
    </View>
  );
}
