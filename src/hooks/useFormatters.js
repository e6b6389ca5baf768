import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** The functions of `createFormatters` for the current language and units. */
export default function useFormatters() {
  return useContext(FormattersContext);
}
