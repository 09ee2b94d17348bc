// Where saved text lives. Any call may throw, and `write` and `move` may be cut short.

export type Backend = {
  read: (name: string) => string | null;
  write: (name: string, text: string) => void;
  /** Replaces `to` if it exists. */
  move: (from: string, to: string) => void;
};
