// Hands a screen the records as they were when it was last in view.

import { createContext } from 'react';

import type { RecordStore } from '@/storage/store';

export const RecordsInViewContext = createContext<RecordStore['observable'] | null>(null);
