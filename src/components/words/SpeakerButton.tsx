// Plays a clip, and is disabled once the clip has failed.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useIsClipBroken } from '@/hooks/use-speaker';

import { IconButton } from '../ui/IconButton';

/** `subject` tells a screen reader which word is meant. A question leaves it out. */
export function SpeakerButton({ audioFile, subject }: { audioFile: string; subject?: string }): ReactElement {
  const { speaker } = useServices();
  const { listen } = useMenus().word;
  const isBroken = useIsClipBroken(audioFile);
  return (
    <IconButton
      testID="word-play"
      icon={isBroken ? 'speakerOff' : 'speaker'}
      color="brand"
      label={subject ? `${listen}: ${subject}` : listen}
      disabled={isBroken}
      onPress={() => speaker.say(audioFile)}
    />
  );
}
