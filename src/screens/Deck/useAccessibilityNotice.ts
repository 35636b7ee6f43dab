import { useState } from 'react';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import type { BannerContent } from '../../components/HeaderBanner';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsAccessibilityDenied } from '../../store/connection/selectors';

/** Returns the banner for a denied Accessibility permission, and the props of its instruction sheet. */
export function useAccessibilityNotice() {
  const { t } = useTranslation();
  const isDenied = useAppSelector(selectIsAccessibilityDenied);
  // OBS and plugin keys work without the permission, so the banner can be dismissed.
  const [phase, setPhase] = useState<'banner' | 'sheet' | 'dismissed'>(
    'banner',
  );
  const banner: BannerContent = {
    tone: 'warning',
    icon: ShieldAlert,
    message: t('results.permission.accessibility'),
    action: {
      label: t('deck.accessibility.how'),
      onPress: () => setPhase('sheet'),
    },
  };
  return {
    banner: isDenied && phase !== 'dismissed' ? banner : null,
    sheetProps: {
      isOpen: isDenied && phase === 'sheet',
      title: t('deck.accessibility.title'),
      message: t('deck.accessibility.steps'),
      confirmLabel: t('common.done'),
      cancelLabel: t('deck.accessibility.dismiss'),
      onConfirm: () => setPhase('banner'),
      onCancel: () => setPhase('dismissed'),
    },
  };
}
