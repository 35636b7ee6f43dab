import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';
import Icon from '../../Icon';
import WidgetText, { WidgetScaleContext } from '../WidgetText';
import { MINUTE_MS } from '../../../constants/time';
import { useElapsedLabel } from '../../../hooks/useElapsedLabel';
import { useNow } from '../../../hooks/useNow';
import { calculateElapsedTime } from '../../../utils/elapsedTime';
import type { ElapsedLabelProps } from './ElapsedLabel';

/** An age such as "21m", in which an icon replaces the word "ago". */
const ShortElapsedLabel = ({ timestamp, tone }: ElapsedLabelProps) => {
  const { t } = useTranslation();
  const scale = useContext(WidgetScaleContext);
  const fullLabel = useElapsedLabel(timestamp);
  const { unit, count } = calculateElapsedTime(
    Date.parse(timestamp),
    useNow(MINUTE_MS),
  );
  return (
    <View accessible aria-label={fullLabel} style={styles.label}>
      <Icon icon={RotateCcwClock} size={10 * scale} tone={tone} />
      <WidgetText tone={tone} size={10}>
        {t(`widgets.shortElapsed.${unit}`, { amount: count })}
      </WidgetText>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

export default ShortElapsedLabel;
