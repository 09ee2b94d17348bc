// The tile of one of the learner's lists, with its size.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useListSize } from '@/hooks/use-records';
import type { ListKind } from '@/models/word-lists';
import { useStack } from '@/navigation/routes';

import { LIST_ICONS } from '../list-icons';
import { TappableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { View } from '../ui/styled';

export function ListTile({ kind }: { kind: ListKind }): ReactElement {
  const menus = useMenus();
  const stack = useStack();
  const size = useListSize(kind);
  return (
    <TappableCard
      className="grow flex-row items-center gap-2 py-2 pl-3.5 pr-1"
      onPress={() => stack.navigate('WordList', { kind })}
    >
      <Icon {...LIST_ICONS[kind]} />
      <View className="flex-1">
        <Label weight="bold">{menus.sources[kind]}</Label>
        <Label size="caption" tone="soft">
          {menus.words(size)}
        </Label>
      </View>
    </TappableCard>
  );
}
