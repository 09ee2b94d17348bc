// Stands in for expo-keep-awake, whose hook holds the screen for as long as its component is mounted.

import { useEffect } from 'react';

let holders = 0;

export function useKeepAwake(): void {
  useEffect(() => {
    holders += 1;
    return () => {
      holders -= 1;
    };
  }, []);
}

export function isKeptAwake(): boolean {
  return holders > 0;
}
