import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/design';

interface GridCellProps {
  columnCount: number;
  children: ReactNode;
}

/** Half of the gap between two cells. A grid removes it from its own gutter. */
export const CELL_PADDING = SPACING.tight;

const GridCell = ({ columnCount, children }: GridCellProps) => (
  <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
});

export default GridCell;
