import { useEditHistory, type EditHistory } from '../../hooks/useEditHistory';
import type { Control, Layout } from '../../types/layout';
import { updateControl } from '../../utils/layouts/layoutEdits';
import {
  formatRange,
  parseRange,
  type RangeField,
  type RangeText,
} from '../../utils/layouts/rangeForm';

interface DraftValue {
  layout: Layout;
  /** The typed range of each control, by control id. `layout` holds the last valid one. */
  rangeTexts: Record<string, RangeText | undefined>;
}

export interface LayoutDraft
  extends Omit<EditHistory<DraftValue>, 'value' | 'applyEdit'> {
  layout: Layout;
  isChanged: boolean;
  /** The first control whose typed range has an error. */
  invalidControl: Control | undefined;
  /** Consecutive edits with the same `mergeKey` are undone together. */
  editLayout(changes: Partial<Layout>, mergeKey?: string): void;
  editControl(
    control: Control,
    changes: Partial<Control>,
    mergeKey?: string,
  ): void;
  getRangeText(control: Control): RangeText;
  editRangeText(control: Control, field: RangeField, text: string): void;
}

/** The layout that is being edited, with undo and redo. */
export function useLayoutDraft(initialLayout: Layout): LayoutDraft {
  const { value, applyEdit, ...history } = useEditHistory<DraftValue>(() => ({
    layout: initialLayout,
    rangeTexts: {},
  }));
  const { layout, rangeTexts } = value;
  const getRangeText = (control: Control) =>
    rangeTexts[control.id] ?? formatRange(control);

  return {
    ...history,
    layout,
    isChanged: layout !== initialLayout,
    invalidControl: layout.controls.find(
      control =>
        rangeTexts[control.id] && !parseRange(getRangeText(control)).values,
    ),
    editLayout: (changes, mergeKey) =>
      applyEdit(
        draft => ({ ...draft, layout: { ...draft.layout, ...changes } }),
        mergeKey,
      ),
    editControl: ({ id }, changes, mergeKey) =>
      applyEdit(
        draft => ({
          layout: updateControl(draft.layout, id, changes),
          rangeTexts:
            'min' in changes
              ? { ...draft.rangeTexts, [id]: undefined }
              : draft.rangeTexts,
        }),
        mergeKey && `${id}/${mergeKey}`,
      ),
    getRangeText,
    editRangeText(control, field, text) {
      const rangeText = { ...getRangeText(control), [field]: text };
      applyEdit(
        draft => ({
          layout: updateControl(
            draft.layout,
            control.id,
            parseRange(rangeText).values ?? {},
          ),
          rangeTexts: { ...draft.rangeTexts, [control.id]: rangeText },
        }),
        `${control.id}/${field}`,
      );
    },
  };
}
