import { useTranslation } from 'react-i18next';
import Sheet from '../../components/Sheet';
import ReviewContent from './ReviewContent';
import SourceChooser from './SourceChooser';
import type { PluginInstaller } from './usePluginInstaller';

interface InstallSheetProps {
  installer: PluginInstaller;
}

const InstallSheet = ({ installer }: InstallSheetProps) => {
  const { t } = useTranslation();
  const { isOpen, review, showSources, closeSheet } = installer;
  return (
    <Sheet
      isOpen={isOpen}
      title={t(review ? 'plugins.review.title' : 'plugins.install.open')}
      onBack={review && showSources}
      onClose={closeSheet}
    >
      {review ? (
        <ReviewContent review={review} installer={installer} />
      ) : (
        <SourceChooser installer={installer} />
      )}
    </Sheet>
  );
};

export default InstallSheet;
