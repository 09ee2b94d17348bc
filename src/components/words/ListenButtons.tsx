// Plays a clip at either of two speeds.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useIsClipBroken } from '@/hooks/use-speaker';

import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';

export function ListenButtons({ audioFile }: { audioFile: string }): ReactElement {
  const { speaker } = useServices();
  const { listen, slowly } = useMenus().word;
  const isBroken = useIsClipBroken(audioFile);
  return (
    <Columns>
      <Button
        testID="word-play"
        look="filled"
        icon="speaker"
        label={listen}
        disabled={isBroken}
        onPress={() => speaker.say(audioFile)}
      />
      <Button icon="slow" label={slowly} disabled={isBroken} onPress={() => speaker.saySlowly(audioFile)} />
    </Columns>
  );
}
