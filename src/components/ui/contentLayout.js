import { createContext } from 'react';
import { SIZES } from '../../theme';

/** The padding that Screen computes for its scrolling content, so that PagedList matches it. */
export const ContentPaddingContext = createContext({ padding: SIZES.gutter });
