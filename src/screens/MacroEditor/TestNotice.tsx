import Check from 'lucide-react-native/icons/check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { describeFailure } from '../../i18n/describeFailure';
import type { MacroProgress } from '../../utils/macros/macroProgress';

interface TestNoticeProps {
  isConnected: boolean;
  progress: MacroProgress | null;
}

/** States why Test is disabled, or how the last test ended. */
const TestNotice = ({ isConnected, progress }: TestNoticeProps) => {
  const { t } = useTranslation();
  if (!isConnected) {
    return (
      <Notice
        tone="neutral"
        icon={WifiOff}
        message={t('macros.test.offline')}
      />
    );
  }
  if (!progress?.result) {
    return null;
  }
  const { result, reachedIndexes } = progress;
  if (result.ok) {
    return (
      <Notice tone="green" icon={Check} message={t('macros.test.passed')} />
    );
  }
  if (result.error === 'cancelled') {
    return (
      <Notice
        tone="neutral"
        icon={CircleStop}
        message={t('macros.test.stopped')}
      />
    );
  }
  const failedIndex = reachedIndexes.at(-1);
  return (
    <Notice
      tone="danger"
      message={
        failedIndex === undefined
          ? describeFailure(t, result)
          : t('macros.test.failed', { number: failedIndex + 1 })
      }
    />
  );
};

export default TestNotice;
