import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsConnected } from '../../store/connection/selectors';
import ProblemNotice from './ProblemNotice';
import TestNotice from './TestNotice';
import type { MacroTest } from './useMacroTest';
import type { StepEditor } from './useStepEditor';

interface EditorBarProps {
  editor: StepEditor;
  test: MacroTest;
  onRevealStep(stepIndex: number): void;
  onSave(): void;
}

/** Test and Save, under the reason why either is disabled. */
const EditorBar = ({ editor, test, onRevealStep, onSave }: EditorBarProps) => {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectIsConnected);
  const { steps, problems, commands } = editor;
  const hasProblems = problems.length > 0;

  const handleShowStep = (stepIndex: number) => {
    commands.setSelection({ stepId: steps[stepIndex].id, isInspecting: true });
    onRevealStep(stepIndex);
  };

  const handleTest = () => {
    commands.setSelection(null);
    test.startTest();
  };

  return (
    <>
      {hasProblems ? (
        <ProblemNotice
          problem={problems[0]}
          onFix={commands.fixProblem}
          onShowStep={handleShowStep}
        />
      ) : (
        <TestNotice isConnected={isConnected} progress={test.progress} />
      )}
      <ButtonRow>
        {test.isRunning ? (
          <Button
            variant="outlined"
            icon={Square}
            label={t('macros.test.stop')}
            onPress={test.stopTest}
          />
        ) : (
          <Button
            variant="outlined"
            icon={Play}
            label={t('macros.test.start')}
            isDisabled={hasProblems || !isConnected}
            onPress={handleTest}
          />
        )}
        <Button
          label={t('common.save')}
          isDisabled={hasProblems}
          onPress={onSave}
        />
      </ButtonRow>
    </>
  );
};

export default EditorBar;
