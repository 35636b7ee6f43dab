import {
  createContext,
  useContext,
  useEffect,
  useId,
  type Dispatch,
  type SetStateAction,
} from 'react';

interface SheetStack {
  topSheetId: string | undefined;
  /** Updates the ids of the open sheets, which are ordered from bottom to top. */
  setSheetIds: Dispatch<SetStateAction<string[]>>;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

/** Keeps the calling sheet on the stack while `isOpen`, and returns whether it is the top one. */
export function useSheetStack(isOpen: boolean): boolean {
  const stack = useContext(SheetStackContext);
  if (!stack) {
    throw new Error('useSheetStack requires a SheetProvider');
  }
  const { topSheetId, setSheetIds } = stack;
  const sheetId = useId();

  useEffect(() => {
    if (isOpen) {
      setSheetIds(ids => [...ids, sheetId]);
      return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
    }
  }, [isOpen, sheetId, setSheetIds]);

  return topSheetId === sheetId;
}
