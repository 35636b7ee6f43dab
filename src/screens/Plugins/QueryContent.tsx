import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import { describeFailure } from '../../i18n/describeFailure';
import type { Result } from '../../types/result';

interface QueryContentProps<Data> {
  result: Result<Data> | null;
  reload(): void;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading or failed state. */
const QueryContent = <Data,>({
  result,
  reload,
  children,
}: QueryContentProps<Data>) => {
  const { t } = useTranslation();
  if (!result) {
    return <LoadingState />;
  }
  return result.ok ? (
    children(result.data)
  ) : (
    <Notice
      message={describeFailure(t, result)}
      action={{ label: t('common.retry'), onPress: reload }}
    />
  );
};

export default QueryContent;
