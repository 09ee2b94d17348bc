// A message for screen readers alone.

import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

export function Announcement({ message }: { message: string | null }): ReactNode {
  useAnnouncement(message);
  return null;
}
