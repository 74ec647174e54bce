import { createContext } from 'react';

/**
 * False in a screen that another screen covers. Such a screen does not follow
 * the shipments or the server's figures until it is focused again.
 */
export const ScreenFocusContext = createContext(true);
