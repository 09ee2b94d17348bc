// An entry tile on Home.

import type { ReactElement } from 'react';

import { TappableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/icon-names';
import { Label } from '../ui/Label';

type TileProps = { icon: IconName; title: string; onPress: () => void };

export function Tile({ icon, title, onPress }: TileProps): ReactElement {
  return (
    <TappableCard className="grow items-center justify-center py-1.5" onPress={onPress}>
      <Icon name={icon} color="brand" size={22} />
      <Label size="caption" align="center" weight="bold">
        {title}
      </Label>
    </TappableCard>
  );
}
