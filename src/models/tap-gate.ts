// Keeps the second half of a double tap off whatever the first half put under the finger.

export const DOUBLE_TAP_MS = 450;
const DOUBLE_TAP_PX = 32;

/** `time` is the event's own, as a busy thread handles a tap long after it was made. */
export type Tap = { x: number; y: number; time: number };

export type TapGate = {
  /** Tells whether a tap may act. One that may is what later taps are judged by. */
  admit: (tap: Tap) => boolean;
  /** The finger has left the screen, from which moment a second tap is timed. */
  noteRelease: (time: number) => void;
  notePress: (control: object) => void;
  /** A control has gone or taken a new meaning. */
  noteChange: (control: object) => void;
  /** A screen or a sheet has come or gone, or a list has moved. */
  noteShift: () => void;
};

function isSecondHalf(first: Tap, second: Tap): boolean {
  return (
    second.time - first.time < DOUBLE_TAP_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) <= DOUBLE_TAP_PX
  );
}

export function createTapGate(): TapGate {
  let last: { tap?: Tap; isHeld?: boolean; control?: object; hasShifted?: boolean } = {};
  return {
    admit(tap) {
      // A refused tap is not remembered, so steady tapping cannot keep the gate shut.
      if (last.tap && last.hasShifted && isSecondHalf(last.tap, tap)) {
        return false;
      }
      last = { tap, isHeld: true };
      return true;
    },
    noteRelease(time) {
      if (last.tap && last.isHeld) {
        last = { ...last, tap: { ...last.tap, time }, isHeld: false };
      }
    },
    notePress(control) {
      last.control = control;
    },
    noteChange(control) {
      last.hasShifted ||= last.control === control;
    },
    noteShift() {
      last.hasShifted = true;
    },
  };
}
