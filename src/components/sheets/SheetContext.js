import { createContext } from 'react';

/** Inside a sheet: a ref that is true while the sheet holds unsaved input. Elsewhere: null. */
export const SheetDirtyRefContext = createContext(null);
