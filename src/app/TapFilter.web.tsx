// In a browser a press is a click, so the clicks that the tap gate refuses are stopped at the window.

import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { tapGate } from '@/context/tap-gate';

function stopIfRefused(click: MouseEvent): void {
  // The click of a key or a screen reader has no count.
  if (click.detail > 0 && !tapGate.admit({ x: click.clientX, y: click.clientY, time: click.timeStamp })) {
    click.preventDefault();
    click.stopPropagation();
  }
}

export function TapFilter({ children }: PropsWithChildren): ReactNode {
  useEffect(() => {
    window.addEventListener('click', stopIfRefused, { capture: true });
    return () => window.removeEventListener('click', stopIfRefused, { capture: true });
  }, []);
  return children;
}
