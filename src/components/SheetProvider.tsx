import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { SheetStackContext } from '../hooks/useSheetStack';

interface SheetProviderProps {
  children: ReactNode;
}

/** View ignores aria-modal, so everything below the top sheet must hide itself. */
export const COVERED_PROPS = {
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
} as const;

/** Draws the open sheets above `children`, which they hide from screen readers. */
const SheetProvider = ({ children }: SheetProviderProps) => {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const topSheetId = sheetIds.at(-1);
  const stack = useMemo(() => ({ topSheetId, setSheetIds }), [topSheetId]);
  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>
        <View
          // A change of flattening would move the native screens to another parent.
          collapsable={false}
          {...(topSheetId && COVERED_PROPS)}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
};

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

export default SheetProvider;
