import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../constants/time';
import { useNow } from '../../hooks/useNow';
import { formatStreamDuration } from '../../utils/deck/streamDuration';
import HeaderText from './HeaderText';

interface StreamDurationProps {
  startedAtMs: number;
}

const StreamDuration = ({ startedAtMs }: StreamDurationProps) => {
  const { t } = useTranslation();
  const duration = formatStreamDuration(useNow(SECOND_MS) - startedAtMs);
  return (
    <HeaderText kind="highlight">{t('deck.liveFor', { duration })}</HeaderText>
  );
};

export default StreamDuration;
