import {createContext, useContext} from 'react';

/** While true, every screen shows the Offline banner and controls marked `online` are disabled. */
export const OfflineContext = createContext(false);

export function useOffline(): boolean {
  return useContext(OfflineContext);
}
