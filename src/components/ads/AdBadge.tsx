import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import Text from '../Text';

interface AdBadgeProps {
  style?: StyleProp<ViewStyle>;
}

const AdBadge = ({ style }: AdBadgeProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Text variant="section" maxFontSizeMultiplier={1}>
        {t('ads.badge')}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 6,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
}));

export default AdBadge;
