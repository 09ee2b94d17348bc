// Keeps the second half of a double tap off whatever has just appeared under the finger.

import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

// Fixed from the moment of appearing, so that steady tapping cannot prolong it.
const GUARD_MS = 300;

export function TapGuard({ cue = 0, children }: PropsWithChildren<{ cue?: number }>): ReactElement {
  const [settledCue, setSettledCue] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledCue(cue), GUARD_MS);
    return () => clearTimeout(timer);
  }, [cue]);

  return (
    <View className="flex-1">
      {children}
      {settledCue === cue ? null : (
        <View testID="tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
