import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { describeFailure } from '../../i18n/describeFailure';
import { selectWelcome } from '../../store/connection/selectors';
import type { Action, ActionKind, ActionSuggestion } from '../../types/action';
import { isActionSuitable, type ActionUsage } from '../../utils/actionUsage';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Notice from '../Notice';
import { KIND_EDITORS } from './editors';
import { suggestControl } from './suggestControl';
import { useActionTrial } from './useActionTrial';
import { useDescriptionContext } from './useDescriptionContext';
import { useIsKindSupported } from './useIsKindSupported';

interface ActionFormProps {
  kind: ActionKind;
  usage: ActionUsage;
  action?: Action;
  bundleId?: string;
  onSubmit(action: Action, suggestion: ActionSuggestion): void;
}

/** The editor of one action kind, above the buttons that try and use its draft. */
const ActionForm = ({
  kind,
  usage,
  action,
  bundleId,
  onSubmit,
}: ActionFormProps) => {
  const { t } = useTranslation();
  const context = useDescriptionContext();
  const computerName = useAppSelector(state => selectWelcome(state)?.name);
  const isSupported = useIsKindSupported(kind);
  const [draft, setDraft] = useState(
    action?.kind === kind && isActionSuitable(action, usage, context.plugins)
      ? action
      : null,
  );
  const trial = useActionTrial(draft, bundleId);
  const { Editor, size } = KIND_EDITORS[kind];

  return (
    <View style={[styles.form, size === 'full' && styles.full]}>
      {!isSupported && (
        <Notice
          message={t('actions.unsupported', { computer: computerName })}
        />
      )}
      <Editor
        usage={usage}
        bundleId={bundleId}
        draft={draft}
        onChange={setDraft}
      />
      {trial.result?.ok === true && (
        <Notice
          tone="accent"
          icon={CircleCheck}
          message={t('actions.try.succeeded')}
        />
      )}
      {trial.result?.ok === false && (
        <Notice message={describeFailure(t, trial.result)} />
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          icon={Play}
          label={t('actions.try.label')}
          isDisabled={!draft || !isSupported}
          isBusy={trial.isRunning}
          onPress={trial.start}
        />
        <Button
          label={t('actions.use')}
          isDisabled={!draft}
          onPress={() =>
            draft && onSubmit(draft, suggestControl(draft, context))
          }
        />
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: SPACING.gap },
  full: { flex: 1 },
});

export default ActionForm;
