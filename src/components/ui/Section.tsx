// A caption over a part of a screen, with that part's own actions beside it.

import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Label } from './Label';
import { View } from './styled';

type SectionProps = PropsWithChildren<{ caption: string; actions?: ReactNode; testID?: string }>;

export function Section({ caption, actions, testID, children }: SectionProps): ReactElement {
  const heading = (
    <Label
      role="heading"
      size="caption"
      tone="soft"
      width="grow"
      weight="semibold"
      style={{ paddingHorizontal: 4 }}
    >
      {caption}
    </Label>
  );
  return (
    <View testID={testID} className={actions ? 'gap-2' : 'gap-2 pt-2'}>
      {actions ? (
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          {heading}
          {actions}
        </View>
      ) : (
        heading
      )}
      {children}
    </View>
  );
}
