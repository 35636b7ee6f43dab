import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { describeAccountError } from './describeAccountError';
import type { OperationFailure } from './useOperation';

interface FailureNoticeProps {
  failure: OperationFailure;
}

const FailureNotice = ({ failure }: FailureNoticeProps) => {
  const { t } = useTranslation();
  return (
    <Notice
      message={describeAccountError(t, failure.error)}
      action={{ label: t('common.retry'), onPress: failure.retry }}
    />
  );
};

export default FailureNotice;
