import { StyleSheet, View } from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../constants/design';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import IconButton from './IconButton';

interface BackButtonProps {
  onPress(): void;
}

const BackButton = ({ onPress }: BackButtonProps) => {
  const { t } = useTranslation();
  const icon = useIsRightToLeft() ? ChevronRight : ChevronLeft;
  return (
    <View style={styles.container}>
      <IconButton icon={icon} label={t('common.back')} onPress={onPress} />
    </View>
  );
};

const styles = StyleSheet.create({
  // Aligns the chevron, not its touch target, with the gutter.
  container: { marginStart: -SPACING.card },
});

export default BackButton;
