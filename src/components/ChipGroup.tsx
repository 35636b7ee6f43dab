import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/design';

interface ChipGroupProps {
  children: ReactNode;
}

/** Chips that wrap onto further lines. */
const ChipGroup = ({ children }: ChipGroupProps) => (
  <View style={styles.group}>{children}</View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});

export default ChipGroup;
