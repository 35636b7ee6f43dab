import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AdStrip from '../../components/ads/AdStrip';
import WidgetText from '../../components/widgets/WidgetText';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectWeatherAttribution } from '../../store/widgets/selectors';

interface ScreensaverFooterProps {
  /** Any tap wakes the deck. A screen reader needs one element that does so. */
  onWake(): void;
}

const ScreensaverFooter = ({ onWake }: ScreensaverFooterProps) => {
  const { t } = useTranslation();
  const { isTablet, isPhoneLandscape } = useWindowLayout();
  const attribution = useAppSelector(selectWeatherAttribution);
  return (
    <View style={[styles.footer, isPhoneLandscape && styles.shortFooter]}>
      <AdStrip
        style={[
          styles.ad,
          isTablet && styles.tabletAd,
          isPhoneLandscape && styles.shortAd,
        ]}
      />
      <View style={[styles.captions, isPhoneLandscape && styles.shortCaptions]}>
        <WidgetText role="button" tone="secondary" size={13} onPress={onWake}>
          {t('widgets.screensaver.wake')}
        </WidgetText>
        {attribution && (
          <WidgetText tone="secondary" size={11}>
            {attribution.text}
          </WidgetText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  shortFooter: { flexDirection: 'row-reverse' },
  ad: { width: '100%', height: 50 },
  tabletAd: { maxWidth: 640, height: 64 },
  shortAd: { width: '70%' },
  shortCaptions: { flex: 1 },
  captions: { flexShrink: 1, maxWidth: '100%', alignItems: 'center' },
});

export default ScreensaverFooter;
