import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SheetStackContext,
  type SheetContent,
  type SheetStack,
} from '../hooks/useSheetStack';
import { useStableCallback } from '../hooks/useStableCallback';
import SheetLayer, { COVERED_PROPS } from './SheetLayer';

interface SheetProviderProps {
  children: ReactNode;
}

interface SheetEntry {
  id: string;
  content: SheetContent;
  isSuspended: boolean;
  isExiting: boolean;
}

function updateEntry(
  entries: SheetEntry[],
  id: string,
  change: Partial<SheetEntry>,
): SheetEntry[] {
  return entries.map(entry =>
    entry.id === id ? { ...entry, ...change } : entry,
  );
}

/**
 * Draws the sheets above `children`, which they hide from screen readers. BottomSheetModal cannot
 * do this: it ignores present() while it closes, and dismiss() until its opening has begun.
 */
const SheetProvider = ({ children }: SheetProviderProps) => {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const visibleEntries = entries.filter(
    ({ isExiting, isSuspended }) => !isExiting && !isSuspended,
  );
  const topEntry = visibleEntries.at(-1);

  const dismissSheets = useStableCallback(() =>
    visibleEntries.forEach(({ content }) => content.onClose()),
  );
  const stack = useMemo<SheetStack>(
    () => ({
      showSheet: (id, content, isSuspended) =>
        setEntries(current =>
          current.some(entry => entry.id === id)
            ? updateEntry(current, id, { content, isSuspended })
            : [...current, { id, content, isSuspended, isExiting: false }],
        ),
      closeSheet: id =>
        setEntries(current => updateEntry(current, id, { isExiting: true })),
      dismissSheets,
    }),
    [dismissSheets],
  );

  const removeEntry = (id: string) =>
    setEntries(current => current.filter(entry => entry.id !== id));

  return (
    <SheetStackContext value={stack}>
      <View
        // A change of flattening would move the native screens to another parent.
        collapsable={false}
        {...(topEntry && COVERED_PROPS)}
        style={styles.screens}
      >
        {children}
      </View>
      {entries.map(entry => (
        <SheetLayer
          key={entry.id}
          content={entry.content}
          isTop={entry === topEntry}
          isExiting={entry.isExiting}
          isSuspended={entry.isSuspended}
          onExited={() => removeEntry(entry.id)}
        />
      ))}
    </SheetStackContext>
  );
};

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

export default SheetProvider;
