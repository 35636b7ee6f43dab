import { StyleSheet } from 'react-native';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { selectMicrophonePermission } from '../../store/voice/selectors';
import Icon from '../Icon';
import Touchable from '../Touchable';
import HoldToSpeakButton from './HoldToSpeakButton';
import VoicePrompts from './VoicePrompts';

interface MicButtonProps {
  size: number;
}

/** The deck's mic. While its permission is denied, a link to the system's settings replaces it. */
const MicButton = ({ size }: MicButtonProps) => {
  const { t } = useTranslation();
  const { device } = useRuntime().services;
  const isDenied = useAppSelector(selectMicrophonePermission) === 'denied';
  if (isDenied) {
    return (
      <Touchable
        role="link"
        aria-label={t('voice.permission.link')}
        pressedScale={0.88}
        onPress={() => device.openAppSettings()}
        style={[styles.link, { width: size, height: size }]}
      >
        <Icon icon={MicOff} size={22} tone="secondary" />
      </Touchable>
    );
  }
  return (
    <>
      <HoldToSpeakButton size={size} />
      <VoicePrompts />
    </>
  );
};

const styles = StyleSheet.create({
  link: { alignItems: 'center', justifyContent: 'center' },
});

export default MicButton;
