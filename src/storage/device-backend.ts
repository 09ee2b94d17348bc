// Files in the app's document directory.

import { File, Paths } from 'expo-file-system';

import type { Backend } from './backend';

// A File follows its own moves, so each call makes a new one.
function documentFile(name: string): File {
  return new File(Paths.document, name);
}

export const deviceBackend: Backend = {
  read(name) {
    const file = documentFile(name);
    return file.exists ? file.textSync() : null;
  },
  write(name, text) {
    documentFile(name).write(text);
  },
  move(from, to) {
    documentFile(from).moveSync(documentFile(to), { overwrite: true });
  },
};
