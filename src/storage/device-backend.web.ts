// The browser's stand-in for the document directory.

import type { Backend } from './backend';
import { keyValueBackend } from './key-value-backend';

// Reaching localStorage throws where site data is blocked, so it happens inside the calls.
export const deviceBackend: Backend = keyValueBackend({
  get: (name) => localStorage.getItem(name),
  set: (name, text) => localStorage.setItem(name, text),
  delete: (name) => localStorage.removeItem(name),
});
