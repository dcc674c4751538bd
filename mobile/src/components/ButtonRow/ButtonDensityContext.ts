import { createContext } from 'react';

/** `compact` reduces a button's padding; `textOnly` also omits its icon. */
export type ButtonDensity = 'regular' | 'compact' | 'textOnly';

export const ButtonDensityContext = createContext<ButtonDensity>('regular');
