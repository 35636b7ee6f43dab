import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '../constants/design';

/** A scrolling column of sections inside the screen's gutters. */
const ScrollContent = ({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    {...scrollProps}
    contentContainerStyle={[styles.content, contentContainerStyle]}
  />
);

const styles = StyleSheet.create({
  content: {
    gap: SPACING.section,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tight,
    paddingBottom: SPACING.gutter,
  },
});

export default ScrollContent;
