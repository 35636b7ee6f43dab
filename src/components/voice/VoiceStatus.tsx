import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { selectVoiceSession } from '../../store/voice/selectors';
import type { ChromeVariant } from '../../types/deck';
import HeaderBanner from '../HeaderBanner';
import { describeSession } from './describeSession';

interface VoiceStatusProps {
  variant: ChromeVariant;
  children: ReactNode;
}

/** Takes the header's rectangle while voice has a message, and renders `children` otherwise. */
const VoiceStatus = ({ variant, children }: VoiceStatusProps) => {
  const { t } = useTranslation();
  const { device } = useRuntime().services;
  const session = useAppSelector(selectVoiceSession);
  const banner = describeSession(t, session);
  // While listening, the microphone would record the screen reader.
  const announcement =
    session.phase === 'listening' ? undefined : banner?.message;

  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);

  if (!banner) {
    return children;
  }
  const action =
    session.phase === 'permissionDenied'
      ? {
          label: t('common.openSettings'),
          onPress: () => device.openAppSettings(),
        }
      : undefined;
  // The narrow banner omits its detail, which here is the transcript.
  const message =
    variant === 'narrow' && banner.detail
      ? `${banner.message}\n${banner.detail}`
      : banner.message;
  return (
    <HeaderBanner
      variant={variant}
      {...banner}
      message={message}
      action={action}
    />
  );
};

export default VoiceStatus;
