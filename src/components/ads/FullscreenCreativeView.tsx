import { useEffect, useState } from 'react';
import { Modal, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CONTROL_HEIGHT,
  MAX_COLUMN_WIDTH,
  SPACING,
} from '../../constants/design';
import { FULLSCREEN_AD_CLOSE_DELAY_SECONDS } from '../../constants/entitlement';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsRightToLeft } from '../../hooks/useIsRightToLeft';
import { useRuntime } from '../../hooks/useRuntime';
import type { FullscreenCreative } from '../../services/commerce';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconButton from '../IconButton';
import Text from '../Text';
import AdBadge from './AdBadge';
import { openAdTarget } from './openAdTarget';

interface FullscreenCreativeViewProps {
  creative: FullscreenCreative;
  onClose(): void;
}

const FullscreenCreativeView = ({
  creative,
  onClose,
}: FullscreenCreativeViewProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // A modal is outside the view that sets the app's direction.
  const direction = useIsRightToLeft() ? 'rtl' : 'ltr';
  const { activity, services } = useRuntime();
  const [isMuted, setIsMuted] = useState(true);
  const secondsLeft = useCountdown(FULLSCREEN_AD_CLOSE_DELAY_SECONDS);
  const isClosable = secondsLeft === 0;

  // The screensaver waits until the ad has closed.
  useEffect(() => activity.beginActivity(), [activity]);

  const handleRemoveAds = () => {
    onClose();
    navigation.navigate('Account');
  };

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => isClosable && onClose()}
    >
      <View
        testID="fullscreen-ad"
        style={[
          styles.screen,
          {
            direction,
            paddingTop: insets.top,
            paddingBottom: Math.max(insets.bottom, SPACING.gap),
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={styles.header}>
          <AdBadge />
          <View style={styles.headline}>
            <Text variant="rowTitle" numberOfLines={1}>
              {creative.headline}
            </Text>
          </View>
          <IconButton
            icon={ExternalLink}
            label={t('ads.learnMore')}
            onPress={() => openAdTarget(creative.targetUrl)}
          />
          <IconButton
            icon={isMuted ? VolumeX : Volume2}
            label={t(isMuted ? 'ads.unmute' : 'ads.mute')}
            onPress={() => setIsMuted(!isMuted)}
          />
        </View>
        <services.VideoPlayer
          uri={creative.videoUri}
          isMuted={isMuted}
          style={styles.video}
          onEnd={onClose}
          onError={onClose}
        />
        <View style={styles.actions}>
          {isClosable ? (
            <ButtonRow>
              <Button
                variant="outlined"
                label={t('ads.removeAds')}
                onPress={handleRemoveAds}
              />
              <Button label={t('common.close')} onPress={onClose} />
            </ButtonRow>
          ) : (
            <Text variant="button" tone="secondary" style={styles.countdown}>
              {t('ads.closeIn', { seconds: secondsLeft })}
            </Text>
          )}
        </View>
      </View>
    </Modal>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
  },
  headline: { flex: 1, flexDirection: 'row' },
  video: { flex: 1, overflow: 'hidden' },
  actions: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    minHeight: CONTROL_HEIGHT + SPACING.gap,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
  },
  countdown: { textAlign: 'center', fontVariant: ['tabular-nums'] },
}));

export default FullscreenCreativeView;
