import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import ConfirmSheet from '../../components/ConfirmSheet';
import HeaderBanner from '../../components/HeaderBanner';
import VoiceStatus from '../../components/voice/VoiceStatus';
import type { ChromeVariant } from '../../types/deck';
import ColumnHeader from './ColumnHeader';
import RowHeader from './RowHeader';
import { useAccessibilityNotice } from './useAccessibilityNotice';
import { useBanner } from './useBanner';

interface DeckHeaderProps {
  variant: ChromeVariant;
}

const HEIGHTS: Record<ChromeVariant, number> = {
  row: 46,
  column: 168,
  narrow: 124,
};

/** A rectangle of fixed size for the front app, which banners and voice messages take over. */
const DeckHeader = ({ variant }: DeckHeaderProps) => {
  const accessibilityNotice = useAccessibilityNotice();
  const banner = useBanner() ?? accessibilityNotice.banner;
  const message = banner?.message;

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  const header =
    variant === 'row' ? (
      <RowHeader />
    ) : (
      <ColumnHeader isNarrow={variant === 'narrow'} />
    );
  return (
    <View style={{ height: HEIGHTS[variant] }}>
      <VoiceStatus variant={variant}>
        {banner ? <HeaderBanner variant={variant} {...banner} /> : header}
      </VoiceStatus>
      <ConfirmSheet tone="accent" {...accessibilityNotice.sheetProps} />
    </View>
  );
};

export default DeckHeader;
