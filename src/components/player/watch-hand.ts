// Knows whether the learner is touching a list, or has only just let go of it.

import type { ViewProps } from 'react-native';

// A flung list glides on, and a tap often follows a scroll.
const JUST_LET_GO_MS = 1000;

/** Android cancels the touch when a drag begins, so each is tracked by itself. */
type Contact = 'touch' | 'drag' | 'mouse';

type Hand = {
  isOnList: () => boolean;
  dragProps: { onScrollBeginDrag: () => void; onScrollEndDrag: () => void };
  touchProps: ViewProps;
};

export function watchHand(): Hand {
  const contacts = new Set<Contact>();
  let letGoAt = -Infinity;

  const begin = (contact: Contact) => (): void => void contacts.add(contact);
  const end = (contact: Contact) => (): void => {
    if (contacts.delete(contact)) {
      letGoAt = performance.now();
    }
  };

  return {
    isOnList: () => contacts.size > 0 || performance.now() - letGoAt < JUST_LET_GO_MS,
    dragProps: { onScrollBeginDrag: begin('drag'), onScrollEndDrag: end('drag') },
    touchProps: {
      onTouchStart: begin('touch'),
      onTouchEnd: end('touch'),
      onTouchCancel: end('touch'),
      onPointerDown: begin('mouse'),
      onPointerUp: end('mouse'),
      onPointerLeave: end('mouse'),
    },
  };
}
