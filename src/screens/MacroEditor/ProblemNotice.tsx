import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { MACRO_FIXES } from '../../utils/macros/macroFixes';
import type { MacroProblem } from '../../utils/macros/macroValidation';
import { describeProblem, prefixStepNumber } from './describeStep';

interface ProblemNoticeProps {
  problem: MacroProblem;
  onFix(problem: MacroProblem): void;
  onShowStep(stepIndex: number): void;
}

/** States why Save is disabled, and offers the fix or else the step at fault. */
const ProblemNotice = ({ problem, onFix, onShowStep }: ProblemNoticeProps) => {
  const { t } = useTranslation();
  const { kind, stepIndex } = problem;
  const message = describeProblem(t, kind);
  if (kind === 'noSteps') {
    return <Notice tone="neutral" icon={Info} message={message} />;
  }
  const fix = MACRO_FIXES[kind];
  return (
    <Notice
      icon={TriangleAlert}
      message={prefixStepNumber(t, stepIndex, message)}
      action={{
        label: t(`macros.fixes.${fix ?? 'show'}`),
        onPress: () => (fix ? onFix(problem) : onShowStep(stepIndex)),
      }}
    />
  );
};

export default ProblemNotice;
