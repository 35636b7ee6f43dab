import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getStepGroup } from '../../utils/macros/macroBlocks';
import StepCommandBar from './StepCommandBar';
import StepFields from './StepFields';
import type { StepEditor } from './useStepEditor';

interface StepInspectorProps {
  editor: StepEditor;
  index: number;
}

/** Explains and edits the step at `index`. Each change applies at once. */
const StepInspector = ({ editor, index }: StepInspectorProps) => {
  const { t } = useTranslation();
  const { steps, commands } = editor;
  const step = steps[index];
  const { isPhoneLandscape } = useWindowLayout();
  // The recorder's keyboard needs the whole height of a short window.
  const isHelpHidden = isPhoneLandscape && step.type === 'key';
  return (
    <>
      {!isHelpHidden && (
        <Text tone="secondary" style={styles.help}>
          {t(`macros.types.${step.type}.help`)}
        </Text>
      )}
      <StepFields key={step.id} step={step} onChange={commands.updateStep} />
      <StepCommandBar
        stepId={step.id}
        index={index}
        groupLength={getStepGroup(steps, index).length}
        stepCount={steps.length}
        commands={commands}
      />
    </>
  );
};

const styles = StyleSheet.create({
  help: { marginTop: -SPACING.small, textAlign: 'center' },
});

export default StepInspector;
