// A book or a lesson to open, with its progress.

import type { ComponentProps, ReactElement } from 'react';

import { ProgressSummary } from './ProgressSummary';
import { Tappable } from './ui/Tappable';

type ProgressCardProps = ComponentProps<typeof ProgressSummary> & { testID: string; onPress: () => void };

export function ProgressCard({ testID, onPress, ...summary }: ProgressCardProps): ReactElement {
  return (
    <Tappable testID={testID} className="rounded-card bg-surface p-3.5" onPress={onPress}>
      <ProgressSummary {...summary} />
    </Tappable>
  );
}
