import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import {
  IsSheetSuspendedContext,
  useSheetStack,
  type SheetContent,
} from '../hooks/useSheetStack';

interface SheetProps extends SheetContent {
  isOpen: boolean;
}

/** Each opening mounts a new one, so a sheet can open while its previous opening is still exiting. */
const OpenSheet = (content: SheetContent) => {
  const { showSheet, closeSheet } = useSheetStack();
  const sheetId = useId();
  const isScreenFocused = useIsFocused();
  const isSuspended = useContext(IsSheetSuspendedContext) || !isScreenFocused;

  // A layout effect would delay the owner's own update until the sheet has rendered.
  useEffect(
    () => showSheet(sheetId, content, isSuspended),
    [content, isSuspended, sheetId, showSheet],
  );

  // Closing is synchronous, so that no second tap reaches the content.
  useLayoutEffect(() => () => closeSheet(sheetId), [closeSheet, sheetId]);

  useLayoutEffect(() => {
    if (!isSuspended) {
      Keyboard.dismiss();
      return () => Keyboard.dismiss();
    }
  }, [isSuspended]);

  return null;
};

/**
 * The one modal of the app. SheetProvider draws it, and keeps its last open content while it exits.
 * While another screen covers its own, it is hidden and keeps its state.
 */
const Sheet = ({ isOpen, ...content }: SheetProps) =>
  isOpen && <OpenSheet {...content} />;

export default Sheet;
