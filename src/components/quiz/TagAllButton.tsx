// Stars or flags every missed word.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useChangeWords } from '@/hooks/use-change-words';
import { useRecords } from '@/hooks/use-records';
import { tagged, type Tag } from '@/models/word-state';

import { Chip } from '../ui/Chip';
import { TAG_LOOKS } from '../words/TagToggle';

export function TagAllButton({ tag, wordIds }: { tag: Tag; wordIds: readonly string[] }): ReactElement {
  const { result } = useMenus();
  const changeWords = useChangeWords();
  const isDone = useRecords(({ wordStates }) => wordIds.every((wordId) => wordStates.get(wordId)?.[tag]));
  return (
    <Chip
      icon={TAG_LOOKS[tag][isDone ? 'on' : 'off']}
      label={isDone ? result.allTagged[tag] : result.tagAll[tag]}
      disabled={isDone}
      onPress={() => changeWords(wordIds, (state, now) => tagged(state, tag, now))}
    />
  );
}
