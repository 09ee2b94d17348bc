// A row of the Difficult list: a swipe removes it, and so does a button for those who cannot swipe.

import { memo, type ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Swipeable } from '../ui/Swipeable';

import { WordRow, type WordRowProps } from './WordRow';

type RemovableWordRowProps = WordRowProps & { onRemove: (wordId: string) => void };

const CUE = <Icon name="remove" color="bad" size={32} />;

export const RemovableWordRow = memo(function RemovableWordRow(props: RemovableWordRowProps): ReactElement {
  const { onRemove, ...row } = props;
  const label = `${useMenus().list.remove}: ${row.word.transliteration}`;
  const remove = (): void => onRemove(row.word.id);
  return (
    <Swipeable kind="row" onSwipe={remove} cues={{ left: CUE, right: CUE }}>
      <WordRow
        {...row}
        extraControl={<IconButton icon="remove" color="soft" label={label} onPress={remove} />}
      />
    </Swipeable>
  );
});
