// A big number with its caption.

import type { ReactElement } from 'react';

import { Card } from './Card';
import { Label, type Tone } from './Label';

type StatTileProps = { figure: string; caption: string; tone?: Tone };

export function StatTile({ figure, caption, tone }: StatTileProps): ReactElement {
  return (
    <Card accessible testID="stat-tile" className="grow items-center p-3">
      <Label size="figure" tone={tone} weight="bold">
        {figure}
      </Label>
      <Label size="caption" tone="soft">
        {caption}
      </Label>
    </Card>
  );
}
