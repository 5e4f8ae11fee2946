import { createContext } from 'react';

/** True while a form is being saved. Its inputs are then read-only, since a change would be lost. */
export const SavingContext = createContext(false);
