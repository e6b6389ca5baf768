import { createContext } from 'react';

/** The MapLibre map, once its style has loaded. */
export const PreviewMapContext = createContext(null);
