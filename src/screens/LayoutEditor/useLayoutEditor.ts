import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHaptics } from '../../hooks/useHaptics';
import { useToast } from '../../hooks/useToast';
import type {
  Cell,
  Control,
  ControlTemplate,
  Layout,
} from '../../types/layout';
import { createId } from '../../utils/id';
import {
  insertControl,
  placeControl,
  removeControl,
} from '../../utils/layouts/layoutEdits';
import { useLayoutDraft, type LayoutDraft } from './useLayoutDraft';

export interface LayoutEditor extends LayoutDraft {
  selectedControl: Control | undefined;
  /** Applies only where the inspector is a sheet. It shows the selected control, else the layout. */
  isInspectorOpen: boolean;
  isActionPickerOpen: boolean;
  selectControl(controlId: string | null): void;
  inspectControl(controlId: string | null): void;
  closeInspector(): void;
  setIsActionPickerOpen(isOpen: boolean): void;
  /** Applies the result of a move or resize, or reports that it was refused. */
  applyArrangement(result: Layout | null): void;
  addControl(template: ControlTemplate, cell: Cell): void;
  duplicateControl(control: Control): void;
  deleteControl(control: Control): void;
}

/** Adds the selection and the commands on controls to a draft. */
export function useLayoutEditor(initialLayout: Layout): LayoutEditor {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const showToast = useToast();
  const draft = useLayoutDraft(initialLayout);
  const [selectedControlId, selectControl] = useState<string | null>(null);
  const [isInspectorOpen, setIsInspectorOpen] = useState(false);
  const [isActionPickerOpen, setIsActionPickerOpen] = useState(false);
  const { layout, editLayout } = draft;

  const applyArrangement = (
    result: Layout | null,
    refusalMessage = t('layoutEditor.noRoom'),
  ) => {
    playHaptic(result ? 'press' : 'error');
    showToast(result ? null : { message: refusalMessage });
    if (result) {
      editLayout(result);
    }
  };

  return {
    ...draft,
    selectedControl: layout.controls.find(({ id }) => id === selectedControlId),
    isInspectorOpen,
    isActionPickerOpen,
    selectControl,
    inspectControl(controlId) {
      selectControl(controlId);
      setIsInspectorOpen(true);
    },
    closeInspector: () => setIsInspectorOpen(false),
    setIsActionPickerOpen,
    applyArrangement,
    addControl(template, cell) {
      const id = createId();
      applyArrangement(placeControl(layout, template, cell, id));
      selectControl(id);
      setIsActionPickerOpen(template.type !== 'widget' && !template.action);
    },
    duplicateControl(control) {
      const id = createId();
      const result = insertControl(layout, { ...control, id });
      applyArrangement(result, t('layoutEditor.noRoomForCopy'));
      selectControl(result ? id : control.id);
    },
    deleteControl: ({ id }) => applyArrangement(removeControl(layout, id)),
  };
}
