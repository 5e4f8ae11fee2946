import { createContext } from 'react';

/** True once a form's save takes a while. Its inputs are then read-only, since a change would be lost. */
export const SavingContext = createContext(false);
