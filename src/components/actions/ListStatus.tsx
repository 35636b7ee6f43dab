import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { describeFailure } from '../../i18n/describeFailure';
import type { Result } from '../../types/result';
import Button from '../Button';
import EmptyState from '../EmptyState';
import LoadingState from '../LoadingState';
import Notice from '../Notice';

/** A list that the computer supplies. */
export interface ListSource {
  /** null while loading. */
  result: Result | null;
  emptyTitle: string;
  /** Says how to type an entry that the list lacks. */
  typeHint: string;
  reload(): void;
}

interface ListStatusProps {
  source?: ListSource;
  isFiltered: boolean;
}

/** Explains why a list has no rows. */
const ListStatus = ({ source, isFiltered }: ListStatusProps) => {
  const { t } = useTranslation();
  const { isPhoneLandscape } = useWindowLayout();
  if (!source || (source.result?.ok && isFiltered)) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('actions.list.noMatches')}
        message={source?.typeHint ?? t('actions.list.noMatchesHint')}
      />
    );
  }
  const { result, emptyTitle, typeHint, reload } = source;
  if (!result) {
    return <LoadingState />;
  }
  if (!result.ok && result.error === 'disconnected') {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('actions.list.offlineTitle')}
        message={typeHint}
      />
    );
  }
  const icon = result.ok ? Inbox : CircleAlert;
  const tone = result.ok ? 'neutral' : 'warning';
  const title = result.ok ? emptyTitle : describeFailure(t, result);
  if (isPhoneLandscape) {
    return (
      <Notice
        icon={icon}
        tone={tone}
        message={`${title}\n${typeHint}`}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    );
  }
  return (
    <EmptyState icon={icon} tone={tone} title={title} message={typeHint}>
      <Button variant="outlined" label={t('common.retry')} onPress={reload} />
    </EmptyState>
  );
};

export default ListStatus;
