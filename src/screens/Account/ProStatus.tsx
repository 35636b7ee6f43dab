import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { VERIFICATION_INTERVAL_MS } from '../../constants/entitlement';
import { useElapsedLabel } from '../../hooks/useElapsedLabel';
import { calculateProExpiry } from '../../utils/account/entitlement';

interface ProStatusProps {
  lastVerified: string;
  isRefused: boolean;
  nowMs: number;
}

/** Says when Pro was last confirmed or, while it is not being renewed, when it ends. */
const ProStatus = ({ lastVerified, isRefused, nowMs }: ProStatusProps) => {
  const { t, i18n } = useTranslation();
  const elapsed = useElapsedLabel(lastVerified);
  const isOverdue = nowMs - Date.parse(lastVerified) > VERIFICATION_INTERVAL_MS;
  if (!isRefused && !isOverdue) {
    return <Text>{t('account.plan.pro.confirmed', { elapsed })}</Text>;
  }
  const date = new Intl.DateTimeFormat(i18n.language, {
    day: 'numeric',
    month: 'long',
  }).format(calculateProExpiry(lastVerified));
  return <Text>{t('account.plan.pro.unconfirmed', { date })}</Text>;
};

export default ProStatus;
