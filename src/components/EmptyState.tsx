import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import { SPACING } from '../constants/design';
import { useWindowLayout } from '../hooks/useWindowLayout';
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

/** Explains an empty, failed or offline list. In a short window, the icon is beside the title. */
const EmptyState = ({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps) => {
  const isCompact = useWindowLayout().isPhoneLandscape;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.heading, isCompact && styles.compactHeading]}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 30 : 56} />
        <Text role="heading" variant="panelTitle" style={styles.text}>
          {title}
        </Text>
      </View>
      {message ? (
        <Text
          tone="secondary"
          style={[styles.text, isCompact && styles.wideText]}
        >
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.section,
  },
  compactContainer: { gap: SPACING.small, paddingVertical: SPACING.small },
  heading: { maxWidth: '100%', alignItems: 'center', gap: SPACING.gap },
  compactHeading: { flexDirection: 'row' },
  text: { flexShrink: 1, maxWidth: 340, textAlign: 'center' },
  wideText: { maxWidth: 460 },
});

export default EmptyState;
