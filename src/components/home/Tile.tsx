// An entry tile on Home.

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import type { IconProps } from '../ui/icon-names';
import { Label } from '../ui/Label';
import { Tappable } from '../ui/Tappable';

type TileProps = { icon: IconProps; title: string; detail?: string; onPress: () => void };

export function Tile({ icon, title, detail, onPress }: TileProps): ReactElement {
  return (
    <Tappable
      className="min-h-14 grow flex-row items-center gap-2 rounded-card bg-surface px-2.5 py-2"
      onPress={onPress}
    >
      <Icon {...icon} />
      <View className="flex-1">
        <Label className="font-bold">{title}</Label>
        {detail ? (
          <Label size="caption" tone="soft">
            {detail}
          </Label>
        ) : null}
      </View>
    </Tappable>
  );
}
