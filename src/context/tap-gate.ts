// The one gate that every tap in the app passes.

import { createTapGate } from '@/models/tap-gate';

export const tapGate = createTapGate();
