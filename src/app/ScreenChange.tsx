// What happens whenever another screen comes to the top.

import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '@/context/services-context';
import { tapGate } from '@/context/tap-gate';

export function ScreenChange({ routeKey, children }: PropsWithChildren<{ routeKey?: string }>): ReactNode {
  const { speaker, toast } = useServices();
  // A layout effect, so that it runs before the new screen starts a sound of its own.
  useLayoutEffect(() => {
    tapGate.noteShift();
    speaker.stop();
    speaker.forgetFailures();
    // An Undo belongs to the screen that offered it.
    toast.setState((shown) => (shown?.undo ? null : shown), true);
  }, [speaker, toast, routeKey]);
  return children;
}
