import { createContext, useContext } from 'react';

export const LogSheetContext = createContext<(() => void) | null>(null);

/** Available on the tab screens. */
export function useOpenLogSheet(): () => void {
  const openLogSheet = useContext(LogSheetContext);
  if (!openLogSheet) throw new Error('useOpenLogSheet requires a LogSheetContext provider');
  return openLogSheet;
}
