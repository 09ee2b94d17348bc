// Plays a clip at either of two speeds.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useClip } from '@/hooks/use-speaker';

import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';

export function ListenButtons({ audioFile }: { audioFile: string }): ReactElement {
  const { listen, slowly } = useMenus().word;
  const { hasFailed, play, playSlowly } = useClip(audioFile);
  return (
    <Columns>
      <Button
        testID="word-play"
        look="filled"
        icon="speaker"
        label={listen}
        disabled={hasFailed}
        onPress={play}
      />
      <Button icon="slow" label={slowly} disabled={hasFailed} onPress={playSlowly} />
    </Columns>
  );
}
