import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/design';
import BackButton from './BackButton';
import Text from './Text';

interface SheetHeaderProps {
  title: string;
  onBack?(): void;
}

const SheetHeader = ({ title, onBack }: SheetHeaderProps) => (
  <View style={styles.header}>
    {onBack && <BackButton onPress={onBack} />}
    <Text
      role="heading"
      variant="title"
      numberOfLines={2}
      style={[styles.title, onBack && styles.titleAfterButton]}
    >
      {title}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
  titleAfterButton: { marginEnd: MIN_TOUCH_SIZE - SPACING.card },
});

export default SheetHeader;
