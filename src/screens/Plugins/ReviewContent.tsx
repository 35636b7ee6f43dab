import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import PermissionRow from '../../components/plugins/PermissionRow';
import PluginOverview from '../../components/plugins/PluginOverview';
import Section from '../../components/Section';
import Text from '../../components/Text';
import type { PluginReview } from '../../types/plugin';

interface ReviewContentProps {
  review: PluginReview;
}

const ReviewContent = ({ review }: ReviewContentProps) => {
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
    </>
  );
};

export default ReviewContent;
