import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/design';
import type { Stats } from '../../types/messages';
import Meter from './Meter';
import type { WidgetColors } from './widgetColors';
import WidgetText, { WidgetScaleContext } from './WidgetText';

interface StatsMetersProps {
  /** Undefined shows empty meters. */
  stats: Stats | undefined;
  direction: 'row' | 'column';
  colors: WidgetColors;
}

const STAT_NAMES = ['cpu', 'ram'] as const;

const StatsMeters = ({ stats, direction, colors }: StatsMetersProps) => {
  const { t } = useTranslation();
  const scale = useContext(WidgetScaleContext);
  const isRow = direction === 'row';
  return (
    <View
      style={{
        flexDirection: direction,
        gap: (isRow ? SPACING.card : SPACING.small) * scale,
      }}
    >
      {STAT_NAMES.map(name => (
        <View
          key={name}
          accessible
          style={[isRow && styles.cell, { gap: SPACING.tight * scale }]}
        >
          <View style={styles.labels}>
            <WidgetText size={11} style={{ color: colors.hint }}>
              {t(`widgets.stats.${name}`)}
            </WidgetText>
            <WidgetText
              variant="label"
              size={12}
              style={[styles.value, { color: colors.text }]}
            >
              {stats ? t('widgets.stats.percent', { value: stats[name] }) : '–'}
            </WidgetText>
          </View>
          <Meter percent={stats?.[name] ?? 0} color={colors.highlight} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { flex: 1 },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  value: { fontVariant: ['tabular-nums'] },
});

export default StatsMeters;
