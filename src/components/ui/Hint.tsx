// A quiet, centred line that explains what is above it.

import type { ReactElement } from 'react';

import { Label } from './Label';

export function Hint({ children }: { children: string }): ReactElement {
  return (
    <Label size="caption" tone="soft" className="text-center">
      {children}
    </Label>
  );
}
