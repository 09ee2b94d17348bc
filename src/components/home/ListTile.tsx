// The tile of one of the learner's lists, with its size.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useListSize } from '@/hooks/use-records';
import type { ListKind } from '@/models/word-lists';
import { useStack } from '@/navigation/routes';

import { LIST_ICONS } from '../list-icons';
import { Tile } from './Tile';

export function ListTile({ kind }: { kind: ListKind }): ReactElement {
  const menus = useMenus();
  const stack = useStack();
  return (
    <Tile
      icon={LIST_ICONS[kind]}
      title={menus.sources[kind]}
      detail={menus.words(useListSize(kind))}
      onPress={() => stack.navigate('WordList', { kind })}
    />
  );
}
