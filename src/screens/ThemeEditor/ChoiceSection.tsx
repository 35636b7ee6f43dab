import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Section from '../../components/Section';
import { SPACING } from '../../constants/design';

interface ChoiceSectionProps {
  label: string;
  /** One ChoiceTile for each option. */
  children: ReactNode;
}

const ChoiceSection = ({ label, children }: ChoiceSectionProps) => (
  <Section label={label}>
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {children}
    </View>
  </Section>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});

export default ChoiceSection;
