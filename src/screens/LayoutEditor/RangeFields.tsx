import {
  Platform,
  StyleSheet,
  View,
  type KeyboardTypeOptions,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectPlugins } from '../../store/plugins/selectors';
import { getActionInput, getValueRange } from '../../utils/actions/actionUsage';
import {
  MAX_RANGE_MAGNITUDE,
  MIN_RANGE_STEP,
  NO_RANGE,
  parseRange,
  RANGE_FIELDS,
} from '../../utils/layouts/rangeForm';
import type { ControlFieldProps } from './controlFieldProps';
import DraftTextField from './DraftTextField';

// The decimal pad of iOS has no minus sign.
const KEYBOARD_TYPE: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const MAX_NUMBER_LENGTH = 16;
const LIMITS = { limit: MAX_RANGE_MAGNITUDE, minStep: MIN_RANGE_STEP };

const RangeFields = ({ editor, control }: ControlFieldProps) => {
  const { t } = useTranslation();
  const plugins = useAppSelector(selectPlugins);
  const { action } = control;
  const isBounded = control.max !== undefined;
  const rangeText = editor.getRangeText(control);
  const { errors } = parseRange(rangeText);
  const handleModeChange = (shouldBeBounded: boolean) => {
    if (action && shouldBeBounded !== isBounded) {
      editor.editControl(control, {
        ...NO_RANGE,
        ...(shouldBeBounded && getValueRange(action, plugins)),
      });
    }
  };
  return (
    <Section label={t('layoutEditor.range.title')}>
      {action && getActionInput(action, plugins) === 'both' && (
        <SegmentedControl
          label={t('layoutEditor.range.title')}
          options={[
            { value: false, label: t('layoutEditor.range.endless') },
            { value: true, label: t('layoutEditor.range.bounded') },
          ]}
          value={isBounded}
          onChange={handleModeChange}
        />
      )}
      {isBounded ? (
        <View style={styles.fields}>
          {RANGE_FIELDS.map(field => {
            const error = errors[field];
            return (
              <DraftTextField
                key={field}
                label={t(`layoutEditor.range.${field}`)}
                placeholder={
                  field === 'resetValue'
                    ? t('layoutEditor.range.noReset')
                    : undefined
                }
                value={rangeText[field]}
                error={error && t(`layoutEditor.rangeError.${error}`, LIMITS)}
                keyboardType={KEYBOARD_TYPE}
                maxLength={MAX_NUMBER_LENGTH}
                style={styles.field}
                onChangeText={text =>
                  editor.editRangeText(control, field, text)
                }
              />
            );
          })}
        </View>
      ) : (
        <Text variant="caption" tone="secondary">
          {t('layoutEditor.range.endlessHint')}
        </Text>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  field: { flexBasis: '40%', flexGrow: 1 },
});

export default RangeFields;
