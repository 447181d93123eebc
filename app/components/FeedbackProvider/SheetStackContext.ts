import { createContext, useContext, useEffect, useId } from 'react';

interface SheetStack {
  /** The open sheets, from the bottom one to the top one. */
  sheetIds: string[];
  setSheetIds(update: (sheetIds: string[]) => string[]): void;
}

export const SheetStackContext = createContext<SheetStack>({ sheetIds: [], setSheetIds: () => undefined });

/** Keeps the calling sheet on the stack while it is mounted. Returns true when another sheet covers it. */
export function useSheetStackEntry(): boolean {
  const sheetId = useId();
  const { sheetIds, setSheetIds } = useContext(SheetStackContext);
  useEffect(() => {
    setSheetIds((currentIds) => [...currentIds, sheetId]);
    return () => setSheetIds((currentIds) => currentIds.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return sheetIds.slice(0, -1).includes(sheetId);
}
