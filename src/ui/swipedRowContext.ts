import { createContext } from 'react';

/** True inside a SwipeRow that is being dragged or is open. */
export const SwipedRowContext = createContext(false);
