// A word's star or flag. Every one of them reads the store, so they all agree.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useChangeWords } from '@/hooks/use-change-words';
import { useHasTag } from '@/hooks/use-records';
import { toggled, type Tag } from '@/models/word-state';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export const TAG_LOOKS = {
  favorite: { on: 'starOn', off: 'starOff', color: 'star', testID: 'word-favorite' },
  marked: { on: 'flagOn', off: 'flagOff', color: 'brand', testID: 'word-mark' },
} as const;

type TagToggleProps = {
  tag: Tag;
  wordId: string;
  /** Tells a screen reader which word is meant. A question leaves it out. */
  subject?: string;
  showsLabel?: boolean;
};

export function TagToggle({ tag, wordId, subject, showsLabel }: TagToggleProps): ReactElement {
  const changeWords = useChangeWords();
  const name = useMenus().word[tag];
  const isOn = useHasTag(wordId, tag);
  const { on, off, color, testID } = TAG_LOOKS[tag];
  const control = {
    testID,
    role: 'switch' as const,
    'aria-checked': isOn,
    icon: isOn ? on : off,
    label: subject ? `${name}: ${subject}` : name,
    onPress: () => changeWords([wordId], (state, now) => toggled(state, tag, now)),
  };
  return showsLabel ? (
    <Button iconColor={isOn ? color : undefined} {...control} />
  ) : (
    <IconButton color={isOn ? color : 'soft'} {...control} />
  );
}
