import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/design';
import { useWindowLayout } from '../hooks/useWindowLayout';

interface FilterBarProps {
  /** A ChipBar. */
  filters: ReactNode;
  /** The search field and its buttons. */
  children: ReactNode;
}

/** Puts a list's filters above its search field, or beside it on a phone in landscape. */
const FilterBar = ({ filters, children }: FilterBarProps) => {
  const { isPhoneLandscape } = useWindowLayout();
  return (
    <View style={isPhoneLandscape ? styles.row : styles.stack}>
      <View style={isPhoneLandscape && styles.inlineFilters}>{filters}</View>
      <View style={isPhoneLandscape && styles.inlineSearch}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  inlineFilters: { flex: 1.4, overflow: 'hidden', paddingEnd: SPACING.gutter },
  inlineSearch: { flex: 1 },
});

export default FilterBar;
