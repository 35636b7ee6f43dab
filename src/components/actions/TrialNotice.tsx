import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../i18n/describeFailure';
import type { Result } from '../../types/result';
import Notice from '../Notice';

interface TrialNoticeProps {
  result: Result;
}

const TrialNotice = ({ result }: TrialNoticeProps) => {
  const { t } = useTranslation();
  return result.ok ? (
    <Notice
      tone="green"
      icon={CircleCheck}
      message={t('actions.try.succeeded')}
    />
  ) : (
    <Notice message={describeFailure(t, result)} />
  );
};

export default TrialNotice;
