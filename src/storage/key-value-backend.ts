// A backend on anything that maps names to text. On a Map, it is the in-memory one.

import type { Backend } from './backend';

type KeyValues = {
  get: (name: string) => string | null | undefined;
  set: (name: string, text: string) => unknown;
  delete: (name: string) => unknown;
};

export function keyValueBackend(entries: KeyValues): Backend {
  const read = (name: string): string | null => entries.get(name) ?? null;
  return {
    read,
    write(name, text) {
      entries.set(name, text);
    },
    move(from, to) {
      const text = read(from);
      if (text === null) {
        throw new Error(`There is no ${from} to move.`);
      }
      entries.set(to, text);
      entries.delete(from);
    },
  };
}
