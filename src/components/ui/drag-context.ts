// Whether a Swipeable above is being dragged. Browsers end a drag with a click, which is no tap.

import { createContext } from 'react';

export const IsDraggedContext = createContext(false);
