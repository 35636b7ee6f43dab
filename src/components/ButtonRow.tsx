import { Children, createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/design';

interface ButtonRowProps {
  children: ReactNode;
}

export const IsInButtonRowContext = createContext(false);

/** Gives each child an equal share of the width, and each Button the height of the tallest. */
const ButtonRow = ({ children }: ButtonRowProps) => (
  <View style={styles.row}>
    <IsInButtonRowContext value>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </IsInButtonRowContext>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  cell: { flex: 1 },
});

export default ButtonRow;
