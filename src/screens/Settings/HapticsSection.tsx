import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ControlView from '../../components/controls/ControlView';
import LeftToRight from '../../components/LeftToRight';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSettings } from '../../store/settings/selectors';
import { updateSettings } from '../../store/settings/slice';
import type { Control } from '../../types/layout';
import { HAPTIC_STRENGTHS } from '../../types/settings';

const KNOB_SIZE = 150;

const HapticsSection = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { hapticStrength } = useAppSelector(selectSettings);
  const knob = useMemo(
    (): Control => ({
      id: 'haptics',
      type: 'knob',
      row: 0,
      col: 0,
      w: 2,
      h: 2,
      label: t('settings.haptics.knob'),
      action: { kind: 'scroll', payload: { axis: 'vertical' } },
    }),
    [t],
  );
  return (
    <Section label={t('settings.haptics.title')}>
      <SegmentedControl
        label={t('settings.haptics.title')}
        options={HAPTIC_STRENGTHS.map(value => ({
          value,
          label: t(`settings.haptics.${value}`),
        }))}
        value={hapticStrength}
        onChange={strength =>
          dispatch(updateSettings({ hapticStrength: strength }))
        }
      />
      <View style={styles.demonstration}>
        <LeftToRight>
          <ControlView
            control={knob}
            width={KNOB_SIZE}
            height={KNOB_SIZE}
            mode="demo"
          />
        </LeftToRight>
        <Text tone="secondary" style={styles.hint}>
          {t('settings.haptics.hint')}
        </Text>
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  demonstration: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
  },
  hint: { flex: 1 },
});

export default HapticsSection;
