// Where saved text lives. Any call may throw, and `write` and `move` may be cut short.

export type Backend = {
  read: (name: string) => string | null;
  write: (name: string, text: string) => void;
  /** Replaces `to` if it exists. */
  move: (from: string, to: string) => void;
  /** Where several copies of the app can run at once: reports when another has written this name. */
  watch?: (name: string, onWritten: () => void) => void;
};
