import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import { SPACING } from '../constants/design';
import type { ToneName } from '../utils/tokens';
import IconTile from './IconTile';
import Text from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

/** Explains an empty, failed or offline list. */
const EmptyState = ({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps) => (
  <View style={styles.container}>
    <IconTile icon={icon} tone={tone} size={56} />
    <Text role="heading" variant="panelTitle" style={styles.text}>
      {title}
    </Text>
    {message ? (
      <Text tone="secondary" style={styles.text}>
        {message}
      </Text>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.section,
  },
  text: { maxWidth: 340, textAlign: 'center' },
});

export default EmptyState;
