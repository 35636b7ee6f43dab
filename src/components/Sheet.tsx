import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSheetStack, type SheetContent } from '../hooks/useSheetStack';

interface SheetProps extends SheetContent {
  isOpen: boolean;
}

/** Each opening mounts a new one, so a sheet can open while its previous opening is still exiting. */
const OpenSheet = (content: SheetContent) => {
  const { showSheet, closeSheet } = useSheetStack();
  const sheetId = useId();

  useLayoutEffect(
    () => showSheet(sheetId, content),
    [content, sheetId, showSheet],
  );

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeSheet(sheetId);
    };
  }, [closeSheet, sheetId]);

  return null;
};

/** The one modal of the app. SheetProvider draws it, and keeps its last open content while it exits. */
const Sheet = ({ isOpen, ...content }: SheetProps) =>
  isOpen && <OpenSheet {...content} />;

export default Sheet;
