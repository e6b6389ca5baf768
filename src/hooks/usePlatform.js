import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

export default function usePlatform() {
  return useContext(PlatformContext);
}
