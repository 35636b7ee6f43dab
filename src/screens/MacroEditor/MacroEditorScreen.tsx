import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionPickerSheet from '../../components/actions/ActionPickerSheet';
import DiscardGuard from '../../components/DiscardGuard';
import NameSheet from '../../components/NameSheet';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/navigation';
import EditorBar from './EditorBar';
import EditorFrame from './EditorFrame';
import StepList from './StepList';
import StepPalette from './StepPalette';
import { useMacroDraft } from './useMacroDraft';
import { useMacroTest } from './useMacroTest';
import { useStepEditor } from './useStepEditor';
import { useStepScroller } from './useStepScroller';

const MacroEditorScreen = ({ route }: ScreenProps<'MacroEditor'>) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const draft = useMacroDraft(route.params);
  const editor = useStepEditor(draft.steps, draft.editSteps);
  const test = useMacroTest(draft.id, draft.steps);
  const scroller = useStepScroller(draft.steps.length);
  const [namePurpose, setNamePurpose] = useState<'rename' | 'save' | null>(
    null,
  );
  // A rotation remounts the palette, so the picker's state is here.
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = useCallback(() => setIsPickerOpen(true), []);

  const { revealStep, centerStep } = scroller;
  const selectedIndex = editor.selected?.index;
  const reachedIndex = test.progress?.reachedIndexes.at(-1);
  const failedIndex =
    test.progress?.result?.ok === false ? reachedIndex : undefined;
  useEffect(() => revealStep(selectedIndex), [revealStep, selectedIndex]);
  useEffect(() => revealStep(reachedIndex), [revealStep, reachedIndex]);
  // A failure makes its card taller and the list shorter, which can hide a visible step.
  useEffect(() => centerStep(failedIndex), [centerStep, failedIndex]);

  const saveWithName = (name: string) => {
    draft.saveAndClose(name);
    showToast({ message: t('macros.saved', { name }) });
  };

  return (
    <>
      <EditorFrame
        name={draft.name}
        editor={editor}
        list={
          <StepList
            editor={editor}
            progress={test.progress}
            scroller={scroller}
          />
        }
        palette={
          <StepPalette
            {...draft.history}
            insertionIndex={editor.insertionIndex}
            stepCount={draft.steps.length}
            commands={editor.commands}
            onAddAction={openPicker}
          />
        }
        bar={
          <EditorBar
            editor={editor}
            test={test}
            onRevealStep={revealStep}
            onSave={() =>
              draft.name ? saveWithName(draft.name) : setNamePurpose('save')
            }
          />
        }
        onRename={() => setNamePurpose('rename')}
      />
      <ActionPickerSheet
        isOpen={isPickerOpen}
        usage="macroStep"
        onSelect={action =>
          editor.commands.insertSteps(editor.insertionIndex, [
            { type: 'action', action },
          ])
        }
        onClose={() => setIsPickerOpen(false)}
      />
      <NameSheet
        isOpen={namePurpose !== null}
        title={t('macros.nameTitle')}
        name={draft.name}
        onSubmit={namePurpose === 'save' ? saveWithName : draft.setName}
        onClose={() => setNamePurpose(null)}
      />
      <DiscardGuard
        hasUnsavedChanges={draft.hasUnsavedChanges}
        onDiscard={draft.discardChanges}
      />
    </>
  );
};

export default MacroEditorScreen;
