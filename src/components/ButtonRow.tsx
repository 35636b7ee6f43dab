import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/design';

interface ButtonRowProps {
  children: ReactNode;
}

/** Gives each child an equal share of the width. */
const ButtonRow = ({ children }: ButtonRowProps) => (
  <View style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.cell}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  cell: { flex: 1 },
});

export default ButtonRow;
