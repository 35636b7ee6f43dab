import { StyleSheet, View } from 'react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { INTERFACE_FONT } from '../../constants/fonts';
import { MINUTE_MS } from '../../constants/time';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNow } from '../../hooks/useNow';
import { useRuntime } from '../../hooks/useRuntime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getAdProvider } from '../../services/commerce';
import { selectEntitlement } from '../../store/account/selectors';
import {
  calculatePlan,
  calculateTrialDaysLeft,
} from '../../utils/account/entitlement';
import DeckPreview from './DeckPreview';
import ProStatus from './ProStatus';
import TrialMeter from './TrialMeter';

const APPEARANCES = {
  trial: { tone: 'blue', icon: Hourglass },
  free: { tone: 'purple', icon: Megaphone },
  pro: { tone: 'accent', icon: BadgeCheck },
} as const;

const PlanCard = () => {
  const { t } = useTranslation();
  const entitlement = useAppSelector(selectEntitlement);
  const hasAds = Boolean(getAdProvider(useRuntime().services));
  const { isTablet } = useWindowLayout();
  const nowMs = useNow(MINUTE_MS);
  const plan = calculatePlan(entitlement, nowMs);
  const daysLeft = calculateTrialDaysLeft(entitlement, nowMs);
  const { tone, icon } = APPEARANCES[plan];

  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.label}>
        <Icon icon={icon} size={16} tone={tone} />
        <Text variant="section" tone={tone}>
          {t(`account.plan.${plan}.label`)}
        </Text>
      </View>
      <Text role="heading" variant="numeral" style={styles.title}>
        {plan === 'trial'
          ? t('account.plan.trial.daysLeft', { count: daysLeft })
          : t(`account.plan.${plan}.title`)}
      </Text>
      {plan === 'trial' && <TrialMeter daysLeft={daysLeft} />}
      {plan !== 'pro' && (
        <Text>
          {t(hasAds ? `account.plan.${plan}.message` : 'account.plan.noAds')}
        </Text>
      )}
      {plan === 'pro' && entitlement.lastVerified !== null && (
        <ProStatus
          lastVerified={entitlement.lastVerified}
          isRefused={entitlement.refusal !== null}
          nowMs={nowMs}
        />
      )}
      {isTablet && <DeckPreview />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'flex-start',
    gap: 12,
    padding: SPACING.gutter,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { fontFamily: INTERFACE_FONT.light, fontSize: 36 },
});

export default PlanCard;
