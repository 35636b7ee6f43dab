import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/design';
import { createThemedStyles } from '../hooks/createThemedStyles';

interface SidePaneProps {
  children: ReactNode;
}

/** The scrolling second pane of an editor in a wide window. It fills its parent. */
const SidePane = ({ children }: SidePaneProps) => {
  const styles = useStyles();
  return (
    <View style={styles.pane}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  pane: {
    flex: 1,
    marginEnd: SPACING.gutter,
    marginVertical: SPACING.gap,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  content: { gap: SPACING.card, padding: SPACING.gutter },
}));

export default SidePane;
