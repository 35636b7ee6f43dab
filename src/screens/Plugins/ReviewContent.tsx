import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import PermissionRow from '../../components/plugins/PermissionRow';
import PluginOverview from '../../components/plugins/PluginOverview';
import Section from '../../components/Section';
import Text from '../../components/Text';
import type { PluginReview } from '../../types/plugin';
import type { PluginInstaller } from './usePluginInstaller';

interface ReviewContentProps {
  review: PluginReview;
  installer: PluginInstaller;
}

const ReviewContent = ({ review, installer }: ReviewContentProps) => {
  const { t } = useTranslation();
  const { plugin, installedVersion } = review;
  return (
    <>
      <PluginOverview plugin={plugin} />
      <Section label={t('plugins.permissions.title')}>
        {plugin.permissions.map(permission => (
          <PermissionRow
            key={permission.key}
            permission={permission}
            trailing={
              <Text
                variant="label"
                tone={permission.granted ? 'accent' : 'secondary'}
              >
                {t(
                  permission.granted
                    ? 'plugins.review.on'
                    : 'plugins.review.off',
                )}
              </Text>
            }
          />
        ))}
      </Section>
      <Notice
        tone={installedVersion ? 'warning' : 'neutral'}
        icon={ShieldCheck}
        message={
          installedVersion
            ? t('plugins.review.replaces', { version: installedVersion })
            : t('plugins.review.startsOff')
        }
      />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={installer.closeSheet}
        />
        <Button
          label={t(
            installedVersion
              ? 'plugins.review.update'
              : 'plugins.review.install',
          )}
          isBusy={installer.isBusy}
          onPress={() => installer.installReviewed(review)}
        />
      </ButtonRow>
    </>
  );
};

export default ReviewContent;
