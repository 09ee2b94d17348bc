// A quiet, centred line that explains what is above it.

import type { ReactElement } from 'react';

import { Label } from './Label';

export function Hint({ children }: { children: string }): ReactElement {
  return (
    <Label size="caption" tone="soft" align="center">
      {children}
    </Label>
  );
}
