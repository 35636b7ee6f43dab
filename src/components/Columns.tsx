import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/design';
import { useWindowLayout } from '../hooks/useWindowLayout';

interface ColumnsProps {
  /** One child for each column. A fragment puts several sections in one column. */
  children: ReactNode;
}

export const MIN_MULTI_COLUMN_WIDTH = 700;

/** Arranges its children side by side in a wide window, and stacks them in a narrow one. */
const Columns = ({ children }: ColumnsProps) => {
  const isWide = useWindowLayout().width >= MIN_MULTI_COLUMN_WIDTH;
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.stack, isWide && styles.column]}>{child}</View>
          ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: SPACING.section },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});

export default Columns;
