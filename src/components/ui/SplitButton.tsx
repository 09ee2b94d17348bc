// A filled button that shows its settings under its label, with an arrow that opens them.

import type { ReactElement } from 'react';

import { BUTTON_LOOKS } from './Button';
import { IconButton } from './IconButton';
import { Label } from './Label';
import { View } from './styled';
import { Tappable, type TappableProps } from './Tappable';

type SplitButtonProps = TappableProps & {
  label: string;
  detail?: string;
  arrow: { label: string; isOpen: boolean; onPress: () => void };
};

export function SplitButton({ label, detail, arrow, ...tappable }: SplitButtonProps): ReactElement {
  const { box, tone } = BUTTON_LOOKS[tappable.disabled ? 'disabled' : 'filled'];
  return (
    <View className={`min-h-12 shrink grow flex-row ${box}`}>
      <Tappable className="flex-1 justify-center px-1.5 py-1" {...tappable}>
        <Label tone={tone} align="center" weight="semibold">
          {label}
        </Label>
        {detail ? (
          <Label size="caption" tone={tone} align="center">
            {detail}
          </Label>
        ) : null}
      </Tappable>
      {tappable.disabled ? null : (
        <IconButton
          icon={arrow.isOpen ? 'expand' : 'collapse'}
          color={tone}
          label={arrow.label}
          aria-expanded={arrow.isOpen}
          className="border-l border-page"
          onPress={arrow.onPress}
        />
      )}
    </View>
  );
}
