import type { ReactNode } from 'react';
import type { Action } from '../../../types/action';
import type { ActionUsage } from '../../../utils/actions/actionUsage';

export interface EditorProps {
  usage: ActionUsage;
  bundleId?: string;
  /** null until the user has given a complete action. */
  draft: Action | null;
  onChange(draft: Action | null): void;
}

/** What the form passes to the outermost editor of a kind. */
export interface KindEditorProps extends EditorProps {
  /** The form's buttons, when the editor lays them out. */
  buttons?: ReactNode;
  onCreateMacro(): void;
}

export interface Choice {
  action: Action;
  /** Replaces the action's own detail line. Empty removes it. */
  subtitle?: string;
  /** The shortcut that a menu shows beside the item. */
  shortcut?: string;
  /** Makes the row open a submenu instead of selecting its action. */
  onOpen?(): void;
}
