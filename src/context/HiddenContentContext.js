import { createContext } from 'react';

/** True for components that the app lock is hiding. They must not speak to the screen reader. */
export const HiddenContentContext = createContext(false);
