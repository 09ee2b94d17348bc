// "Hide translations": which rows are still concealed.

import { useState } from 'react';

export type SelfTest = {
  isOn: boolean;
  toggle: () => void;
  isConcealed: (wordId: string) => boolean;
  reveal: (wordId: string) => void;
};

export function useSelfTest(): SelfTest {
  const [revealed, setRevealed] = useState<ReadonlySet<string> | null>(null);
  return {
    isOn: revealed !== null,
    toggle: () => setRevealed((before) => (before ? null : new Set())),
    isConcealed: (wordId) => revealed !== null && !revealed.has(wordId),
    reveal: (wordId) => setRevealed((before) => before && new Set(before).add(wordId)),
  };
}
