import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sheet from '../../components/Sheet';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getThemeName } from '../../i18n/getThemeName';
import ThemePreview, { type ThemePreviewProps } from './ThemePreview';

interface PreviewSheetProps extends ThemePreviewProps {
  isOpen: boolean;
  onClose(): void;
}

/** The sheet's handle, title and padding, and the part of the gallery that stays visible above it. */
const RESERVED_HEIGHT = { portrait: 134, landscape: 88 };

const PreviewSheet = ({
  isOpen,
  onClose,
  ...previewProps
}: PreviewSheetProps) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height, isLandscape } = useWindowLayout();
  const reservedHeight =
    top + bottom + RESERVED_HEIGHT[isLandscape ? 'landscape' : 'portrait'];
  return (
    <Sheet
      isOpen={isOpen}
      title={getThemeName(t, previewProps.gallery.previewedTheme)}
      onClose={onClose}
    >
      <View style={{ height: height - reservedHeight }}>
        <ThemePreview {...previewProps} />
      </View>
    </Sheet>
  );
};

export default PreviewSheet;
