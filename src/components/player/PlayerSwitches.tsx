// Slow, Loop and Forms, which "Play all" remembers.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useSettings } from '@/hooks/use-records';
import { useIsCramped } from '@/hooks/use-screen-room';
import type { PlayOptions } from '@/models/settings';

import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { View } from '../ui/styled';
import { Tappable } from '../ui/Tappable';

function PlayerSwitch({
  name,
  option,
}: {
  name: 'slow' | 'loop' | 'forms';
  option: keyof PlayOptions;
}): ReactElement {
  const label = useMenus().player[name];
  const isCramped = useIsCramped();
  const [settings, changeSettings] = useSettings();
  const isOn = settings[option];
  const tone = isOn ? 'brand' : 'soft';
  return (
    <Tappable
      testID={`player-${name}`}
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      className={`items-center justify-center rounded-card border px-0.5 py-0.5 ${isOn ? 'border-brand bg-brandwash' : 'border-page'}`}
      onPress={() => changeSettings({ [option]: !isOn })}
    >
      <Icon name={name} color={tone} size={22} />
      {isCramped ? null : (
        <Label size="caption" tone={tone}>
          {label}
        </Label>
      )}
    </Tappable>
  );
}

export function PlayerSwitches(): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap gap-0.5">
      <PlayerSwitch name="slow" option="playsSlowly" />
      <PlayerSwitch name="loop" option="playsInLoop" />
      <PlayerSwitch name="forms" option="playsForms" />
    </View>
  );
}
