import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants/design';
import type { Option } from '../types/common';
import Chip from './Chip';

interface ChipBarProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of filters that scrolls into the screen's gutters. */
const ChipBar = <Value,>({ options, value, onChange }: ChipBarProps<Value>) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.bar}
    contentContainerStyle={styles.content}
  >
    {options.map(option => (
      <Chip
        key={String(option.value)}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  content: { gap: 6, paddingHorizontal: SPACING.gutter },
});

export default ChipBar;
