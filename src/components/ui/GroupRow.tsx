// A tappable row of a RowGroup: a link, an action, a radio button or a checkbox.

import type { ReactElement, ReactNode } from 'react';

import type { Checked } from '@/models/selection';

import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Label } from './Label';
import { View } from './styled';
import { Tappable, type TappableProps } from './Tappable';

type GroupRowProps = TappableProps & {
  label: ReactNode;
  value?: string | ReactElement;
  kind: 'link' | 'destructive' | 'radio' | 'checkbox';
  checked?: Checked;
};

function selectionIcon(kind: 'radio' | 'checkbox', checked: Checked): IconName {
  if (kind === 'radio') {
    return checked ? 'radioOn' : 'radioOff';
  }
  if (checked === 'mixed') {
    return 'boxMixed';
  }
  return checked ? 'boxOn' : 'boxOff';
}

export function GroupRow({
  label,
  value,
  kind,
  checked = false,
  className = '',
  ...tappable
}: GroupRowProps): ReactElement {
  const isSelectable = kind === 'radio' || kind === 'checkbox';
  return (
    <Tappable
      role={isSelectable ? kind : 'button'}
      aria-checked={isSelectable ? checked : undefined}
      className={`min-h-12 flex-row items-center gap-3 px-3.5 py-1 ${className}`}
      {...tappable}
    >
      {isSelectable ? <Icon name={selectionIcon(kind, checked)} color={checked ? 'brand' : 'soft'} /> : null}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Label tone={kind === 'destructive' ? 'bad' : 'ink'} style={{ paddingVertical: 4 }}>
          {label}
        </Label>
        {typeof value === 'string' ? (
          <Label size="caption" tone="soft" style={{ paddingVertical: 4 }}>
            {value}
          </Label>
        ) : (
          value
        )}
      </View>
      {kind === 'link' ? <Icon name="forward" color="soft" size={20} /> : null}
    </Tappable>
  );
}
