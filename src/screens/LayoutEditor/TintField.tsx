import { StyleSheet, View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Section from '../../components/Section';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/design';
import { useTokens } from '../../hooks/useTokens';
import { TINTS, type Tint } from '../../types/layout';

interface TintFieldProps {
  tint: Tint | undefined;
  onChange(tint: Tint | undefined): void;
}

const DOT_SIZE = 22;

const TintField = ({ tint, onChange }: TintFieldProps) => {
  const { t } = useTranslation();
  const { tones } = useTokens();
  return (
    <Section label={t('layoutEditor.field.tint')}>
      <View
        role="radiogroup"
        aria-label={t('layoutEditor.field.tint')}
        style={styles.row}
      >
        {[undefined, ...TINTS].map(option => {
          const { foreground, onForeground, surface, border } =
            tones[option ?? 'neutral'];
          const isSelected = option === tint;
          return (
            <Touchable
              key={option ?? 'none'}
              role="radio"
              aria-label={t(`layoutEditor.tint.${option ?? 'none'}`)}
              aria-checked={isSelected}
              pressedScale={0.9}
              onPress={() => onChange(option)}
              style={[
                styles.swatch,
                {
                  backgroundColor: surface,
                  borderColor: isSelected ? foreground : border,
                },
              ]}
            >
              <View style={[styles.dot, { backgroundColor: foreground }]}>
                {isSelected && (
                  <Icon icon={Check} size={15} color={onForeground} />
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  swatch: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DOT_SIZE / 2,
  },
});

export default TintField;
