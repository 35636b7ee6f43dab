import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectWelcome } from '../../store/connection/selectors';
import type { Action, ActionKind, ActionSuggestion } from '../../types/action';
import {
  isActionSuitable,
  type ActionUsage,
} from '../../utils/actions/actionUsage';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Notice from '../Notice';
import { KIND_EDITORS } from './editors';
import { suggestControl } from './suggestControl';
import TrialNotice from './TrialNotice';
import { useActionTrial } from './useActionTrial';
import { useDescriptionContext } from './useDescriptionContext';
import { useIsKindSupported } from './useIsKindSupported';

interface ActionFormProps {
  kind: ActionKind;
  usage: ActionUsage;
  action?: Action;
  bundleId?: string;
  onCreateMacro(): void;
  onSubmit(action: Action, suggestion: ActionSuggestion): void;
}

/** The editor of one action kind, with the buttons that try and use its draft. */
const ActionForm = ({
  kind,
  usage,
  action,
  bundleId,
  onCreateMacro,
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
  const isFull = size === 'full';
  const { isPhoneLandscape } = useWindowLayout();
  const ButtonGroup = isPhoneLandscape ? Fragment : ButtonRow;
  // The recorder's keyboard needs the width that a side column would take.
  const hasInlineButtons = isPhoneLandscape && kind === 'shortcut';

  const trialNotice = trial.result && <TrialNotice result={trial.result} />;
  const buttons = (
    <ButtonGroup>
      <Button
        variant="outlined"
        icon={trial.stop ? Square : Play}
        label={t(trial.stop ? 'actions.try.stop' : 'actions.try.label')}
        isDisabled={!draft || !isSupported}
        isBusy={trial.isRunning && !trial.stop}
        onPress={trial.stop ?? trial.start}
      />
      <Button
        label={t('actions.use')}
        isDisabled={!draft}
        onPress={() => draft && onSubmit(draft, suggestControl(draft, context))}
      />
    </ButtonGroup>
  );

  return (
    <View
      style={[
        styles.stack,
        isFull && styles.fill,
        isPhoneLandscape && styles.row,
      ]}
    >
      <View style={[styles.stack, (isFull || isPhoneLandscape) && styles.fill]}>
        {!isSupported && (
          <Notice
            message={t('actions.unsupported', { computer: computerName })}
          />
        )}
        {hasInlineButtons && trialNotice}
        <Editor
          usage={usage}
          bundleId={bundleId}
          draft={draft}
          buttons={hasInlineButtons && buttons}
          onChange={setDraft}
          onCreateMacro={onCreateMacro}
        />
      </View>
      {!hasInlineButtons && (
        <View
          style={[
            styles.stack,
            isPhoneLandscape ? styles.sideColumn : styles.footer,
          ]}
        >
          {trialNotice}
          {buttons}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: SPACING.gap },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  footer: { marginTop: SPACING.tight },
  sideColumn: { width: 148 },
});

export default ActionForm;
