import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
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
      footer={
        review && (
          <ButtonRow>
            <Button
              variant="outlined"
              label={t('common.cancel')}
              onPress={closeSheet}
            />
            <Button
              label={t(
                review.installedVersion
                  ? 'plugins.review.update'
                  : 'plugins.review.install',
              )}
              isBusy={installer.isBusy}
              onPress={() => installer.installReviewed(review)}
            />
          </ButtonRow>
        )
      }
      onBack={review && showSources}
      onClose={closeSheet}
    >
      {review ? (
        <ReviewContent review={review} />
      ) : (
        <SourceChooser installer={installer} />
      )}
    </Sheet>
  );
};

export default InstallSheet;
