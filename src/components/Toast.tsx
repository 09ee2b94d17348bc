// Shows the latest notice for a few seconds, above whatever screen is open.

import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Label } from './ui/Label';

const MIN_SHOWN_MS = 3500;
const READING_MS_PER_CHARACTER = 80;
const ABOVE_FOOTER_PX = 84;

export function Toast(): ReactElement | null {
  const { toast } = useServices();
  const shown = useStore(toast);
  const { notices } = useMenus();
  const { bottom } = useSafeAreaInsets();
  const message = shown && notices[shown.notice];
  useAnnouncement(message);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const shownMs = Math.max(MIN_SHOWN_MS, message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => toast.setState(null, true), shownMs);
    return () => clearTimeout(timer);
  }, [shown, message, toast]);

  if (!message) {
    return null;
  }
  return (
    <View
      className="absolute left-4 right-4 items-center"
      style={{ bottom: bottom + ABOVE_FOOTER_PX, pointerEvents: 'none' }}
    >
      <View role="alert" className="max-w-page rounded-card bg-ink px-4 py-3">
        <Label tone="page">{message}</Label>
      </View>
    </View>
  );
}
