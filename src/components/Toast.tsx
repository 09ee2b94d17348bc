// Shows the latest notice for a few seconds, above whatever screen is open.

import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useMenus } from '@/context/presentation-context';
import { useServices } from '@/context/services-context';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Label } from './ui/Label';
import { View } from './ui/styled';
import { Tappable } from './ui/Tappable';

const MIN_SHOWN_MS = 3500;
const MIN_SHOWN_WITH_UNDO_MS = 8000;
const READING_MS_PER_CHARACTER = 80;
const ABOVE_FOOTER_PX = 84;

// A browser knows `box-none` only from a style sheet.
const frames = StyleSheet.create({
  passesTaps: { pointerEvents: 'none' },
  takesTapsOnNotice: { pointerEvents: 'box-none' },
});

export function Toast(): ReactElement | null {
  const { toast } = useServices();
  const shown = useStore(toast);
  const menus = useMenus();
  const { bottom } = useSafeAreaInsets();
  const message = shown && menus.notices[shown.notice];
  useAnnouncement(message);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const leastMs = shown.undo ? MIN_SHOWN_WITH_UNDO_MS : MIN_SHOWN_MS;
    const shownMs = Math.max(leastMs, message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => toast.setState(null, true), shownMs);
    return () => clearTimeout(timer);
  }, [shown, message, toast]);

  function undo(): void {
    toast.setState(null, true);
    shown?.undo?.();
  }

  if (!message) {
    return null;
  }
  return (
    <View
      className="absolute left-4 right-4 items-center"
      style={[
        { bottom: bottom + ABOVE_FOOTER_PX },
        shown.undo ? frames.takesTapsOnNotice : frames.passesTaps,
      ]}
    >
      <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-4 rounded-card bg-ink px-4">
        <Label role="alert" tone="page" style={{ paddingVertical: 12 }}>
          {message}
        </Label>
        {shown.undo ? (
          <Tappable className="justify-center" onPress={undo}>
            <Label tone="page" weight="bold" style={{ textDecorationLine: 'underline' }}>
              {menus.undo}
            </Label>
          </Tappable>
        ) : null}
      </View>
    </View>
  );
}
