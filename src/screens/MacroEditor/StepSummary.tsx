import { useTranslation } from 'react-i18next';
import ShortcutKeys from '../../components/actions/ShortcutKeys';
import Text from '../../components/Text';
import type { Step } from '../../types/macro';
import { describePause } from './describeStep';

interface StepSummaryProps {
  step: Step;
}

/** Makes line breaks, tabs, and spaces at either end visible. */
function revealWhiteSpace(text: string): string {
  return text
    .replace(/^ | $/g, '␣')
    .replace(/\r\n|[\r\n]/g, ' ⏎ ')
    .replace(/\t/g, ' ⇥ ');
}

/** The content of a step on its card. An empty step has none. */
const StepSummary = ({ step }: StepSummaryProps) => {
  const { t } = useTranslation();
  switch (step.type) {
    case 'key':
      return step.value !== '' && <ShortcutKeys shortcut={step.value} />;
    case 'text':
      return (
        step.value !== '' && (
          <Text variant="row" numberOfLines={2}>
            {revealWhiteSpace(step.value)}
          </Text>
        )
      );
    case 'pause':
      return <Text variant="row">{describePause(t, step.ms)}</Text>;
    case 'if': {
      const { field, equals, appName } = step.condition;
      return (
        equals !== '' && (
          <Text variant="row" numberOfLines={2}>
            {t(`macros.condition.${field}.summary`)}{' '}
            <Text variant="rowTitle">{appName || equals}</Text>
          </Text>
        )
      );
    }
    default:
      return null;
  }
};

export default StepSummary;
