// Says why a screen has nothing to show, and what to do next.

import type { ReactElement } from 'react';

import { Icon } from './Icon';
import type { IconProps } from './icon-names';
import { Label } from './Label';
import { View } from './styled';

export function EmptyState({ icon, message }: { icon: IconProps; message: string }): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-16">
      <Icon size={40} {...icon} />
      <Label tone="soft" align="center">
        {message}
      </Label>
    </View>
  );
}
