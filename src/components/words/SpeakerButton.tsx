// Plays a clip, and is disabled for a while once the clip has failed.

import type { ReactElement } from 'react';

import { useMenus } from '@/context/presentation-context';
import { useClip } from '@/hooks/use-speaker';

import { IconButton } from '../ui/IconButton';

/** `subject` tells a screen reader which word is meant. A question leaves it out. */
export function SpeakerButton({ audioFile, subject }: { audioFile: string; subject?: string }): ReactElement {
  const { listen } = useMenus().word;
  const { hasFailed, play } = useClip(audioFile);
  return (
    <IconButton
      testID="word-play"
      icon={hasFailed ? 'speakerOff' : 'speaker'}
      color="brand"
      label={subject ? `${listen}: ${subject}` : listen}
      disabled={hasFailed}
      onPress={play}
    />
  );
}
