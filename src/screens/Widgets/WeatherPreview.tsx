import { Linking, StyleSheet, View } from 'react-native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectWeatherAttribution } from '../../store/widgets/selectors';
import WidgetPreview from './WidgetPreview';

const WeatherPreview = () => {
  const attribution = useAppSelector(selectWeatherAttribution);
  return (
    <View>
      <WidgetPreview kind="weather" />
      {attribution && (
        <Touchable
          role="link"
          onPress={() => Linking.openURL(attribution.url)}
          style={styles.link}
        >
          <Text variant="caption" tone="secondary" style={styles.linkText}>
            {attribution.text}
          </Text>
          <Icon icon={ExternalLink} size={14} tone="secondary" />
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    marginBottom: -SPACING.gap,
  },
  linkText: { flexShrink: 1 },
});

export default WeatherPreview;
