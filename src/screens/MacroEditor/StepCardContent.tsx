import { StyleSheet, View } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import { STEP_APPEARANCE } from '../../components/macros/stepAppearance';
import Text from '../../components/Text';
import { describeFailure } from '../../i18n/describeFailure';
import type { Step } from '../../types/macro';
import { describeProblem } from './describeStep';
import type { RowState } from './rowStates';
import StepStatusIcon from './StepStatusIcon';
import StepSummary from './StepSummary';

interface StepCardContentProps {
  step: Step;
  state: RowState;
}

const TILE_SIZE = 34;

const StepCardContent = ({ step, state }: StepCardContentProps) => {
  const { t } = useTranslation();
  const { index, status, problemKind, failure } = state;
  const appearance = STEP_APPEARANCE[step.type];
  const isDelimiter = step.type === 'else' || step.type === 'end';
  return (
    <>
      {isDelimiter ? (
        <View style={styles.delimiterIcon}>
          <Icon {...appearance} size={18} />
        </View>
      ) : (
        <IconTile {...appearance} size={TILE_SIZE} />
      )}
      <View style={styles.labels}>
        <Text variant="section" tone={appearance.tone}>
          {t('macros.editor.stepLabel', {
            number: index + 1,
            name: t(`macros.types.${step.type}.name`),
          })}
        </Text>
        <StepSummary step={step} />
        {problemKind && (
          <Text variant="caption" tone="warning">
            {describeProblem(t, problemKind)}
          </Text>
        )}
        {failure && (
          <Text variant="caption" tone="danger">
            {describeFailure(t, failure)}
          </Text>
        )}
      </View>
      {problemKind && <Icon icon={TriangleAlert} size={18} tone="warning" />}
      {status !== 'pending' && !isDelimiter && (
        <StepStatusIcon status={status} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  delimiterIcon: { width: TILE_SIZE, alignItems: 'center' },
  labels: { flex: 1, alignItems: 'flex-start', gap: 3 },
});

export default StepCardContent;
