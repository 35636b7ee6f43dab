import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../constants/design';
import Text from './Text';

interface SectionProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const Section = ({ label, style, children }: SectionProps) => (
  <View style={[styles.section, style]}>
    <Text
      role="heading"
      variant="section"
      tone="secondary"
      style={styles.label}
    >
      {label}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  label: { alignSelf: 'flex-start' },
});

export default Section;
