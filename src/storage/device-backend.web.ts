// The browser's stand-in for the document directory, which all of the app's tabs share.

import type { Backend } from './backend';
import { keyValueBackend } from './key-value-backend';

export const deviceBackend: Backend = {
  // Reaching localStorage throws where site data is blocked, so it happens inside the calls.
  ...keyValueBackend({
    get: (name) => localStorage.getItem(name),
    set: (name, text) => localStorage.setItem(name, text),
    delete: (name) => localStorage.removeItem(name),
  }),
  watch(name, onWritten) {
    window.addEventListener('storage', ({ key, newValue }) => {
      if (key === name && newValue !== null) {
        onWritten();
      }
    });
  },
};
