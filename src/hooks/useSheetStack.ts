import { createContext, useContext, type ReactNode } from 'react';

export interface SheetContent {
  title: string;
  /**
   * `content` fits its children and scrolls them. `full` has a fixed height, and its children
   * scroll themselves with BottomSheetScrollView or BottomSheetFlatList.
   */
  size?: 'content' | 'full';
  /** The sheet's buttons, which stay at its bottom edge where there is room. */
  footer?: ReactNode;
  /** Leaves a sub-view. It adds a Back button and receives Android's Back. */
  onBack?(): void;
  /** The user dismissed the sheet. The owner must set isOpen to false. */
  onClose(): void;
  children?: ReactNode;
}

export interface SheetStack {
  /** Adds a sheet on top, or updates the one that has `sheetId`. A suspended sheet is hidden and stays mounted. */
  showSheet(sheetId: string, content: SheetContent, isSuspended: boolean): void;
  closeSheet(sheetId: string): void;
  /** Calls the onClose of every visible sheet. */
  dismissSheets(): void;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

/** A sheet's content is drawn outside its screen, so a nested sheet reads this instead of the screen's focus. */
export const IsSheetSuspendedContext = createContext(false);

export function useSheetStack(): SheetStack {
  const stack = useContext(SheetStackContext);
  if (!stack) {
    throw new Error('useSheetStack requires a SheetProvider');
  }
  return stack;
}
