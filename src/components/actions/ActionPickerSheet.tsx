import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../constants/design';
import type { Action, ActionKind, ActionSuggestion } from '../../types/action';
import {
  KINDS_BY_USAGE,
  type ActionUsage,
} from '../../utils/actions/actionUsage';
import Sheet from '../Sheet';
import ActionForm from './ActionForm';
import { KIND_EDITORS } from './editors';
import KindTile from './KindTile';
import { useMacroCreation } from './useMacroCreation';

interface ActionPickerSheetProps {
  isOpen: boolean;
  usage: ActionUsage;
  /** The action that is being replaced. */
  action?: Action;
  /** The app whose menus are listed, and that Try it brings forward. */
  bundleId?: string;
  /** The toggle that the key flips. A new macro starts with a branch for each of its states. */
  toggleName?: string;
  onSelect(action: Action, suggestion: ActionSuggestion): void;
  /** Also called after a selection. */
  onClose(): void;
}

const ActionPickerSheet = ({
  isOpen,
  usage,
  action,
  bundleId,
  toggleName,
  onSelect,
  onClose,
}: ActionPickerSheetProps) => {
  const { t } = useTranslation();
  const handleSubmit = (selected: Action, suggestion: ActionSuggestion) => {
    onSelect(selected, suggestion);
    onClose();
  };
  const createMacro = useMacroCreation(toggleName, handleSubmit);
  const [selectedKind, setSelectedKind] = useState<ActionKind | null>(null);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setSelectedKind(null);
  }
  const kinds = KINDS_BY_USAGE[usage];
  const kind = kinds.length === 1 ? kinds[0] : selectedKind;

  return (
    <Sheet
      isOpen={isOpen}
      title={
        selectedKind
          ? t(`actions.kinds.${selectedKind}.name`)
          : t(`actions.title.${usage}`)
      }
      size={kind ? KIND_EDITORS[kind].size : 'content'}
      onBack={selectedKind ? () => setSelectedKind(null) : undefined}
      onClose={onClose}
    >
      {kind ? (
        <ActionForm
          kind={kind}
          usage={usage}
          action={action}
          bundleId={bundleId}
          onCreateMacro={createMacro}
          onSubmit={handleSubmit}
        />
      ) : (
        <View style={styles.kinds}>
          {kinds.map(tileKind => (
            <KindTile
              key={tileKind}
              kind={tileKind}
              isSelected={tileKind === action?.kind}
              onPress={() => setSelectedKind(tileKind)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});

export default ActionPickerSheet;
