import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../i18n/describeFailure';
import Notice from '../Notice';
import type { AppList } from './useAppList';

interface KnownAppsNoticeProps {
  appList: AppList;
}

/** Says why an app list is not the computer's own. */
const KnownAppsNotice = ({
  appList: { failure, reload },
}: KnownAppsNoticeProps) => {
  const { t } = useTranslation();
  return (
    failure && (
      <Notice
        message={t('actions.apps.known', {
          reason: describeFailure(t, failure),
        })}
        action={
          failure.error === 'disconnected'
            ? undefined
            : { label: t('common.retry'), onPress: reload }
        }
      />
    )
  );
};

export default KnownAppsNotice;
